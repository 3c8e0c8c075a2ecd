import {View} from 'react-native';
import {runOnUIAsync} from 'react-native-worklets';

import {IconButton} from '@/components/IconButton';
import {type Rotation, useDevice} from '@/device';

import {describeDirection} from './panning';
import type {TourCamera} from './useTourCamera';

const BUTTONS = [
  {label: 'Look left', icon: 'chevron-left', rotation: {rightDegrees: -30, upDegrees: 0}},
  {label: 'Look up', icon: 'chevron-up', rotation: {rightDegrees: 0, upDegrees: 15}},
  {label: 'Look down', icon: 'chevron-down', rotation: {rightDegrees: 0, upDegrees: -15}},
  {label: 'Look right', icon: 'chevron-right', rotation: {rightDegrees: 30, upDegrees: 0}},
] as const;

export function LookButtons({camera}: {camera: TourCamera}) {
  const {accessibility} = useDevice();

  async function turnCamera(rotation: Rotation): Promise<void> {
    const direction = await runOnUIAsync(camera.animateRotation, rotation);
    accessibility.announce(describeDirection(direction));
  }

  return (
    <View className="flex-row gap-2">
      {BUTTONS.map(({label, icon, rotation}) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          iconSize={30}
          onPress={() => turnCamera(rotation)}
          className="h-14 flex-1 bg-muted"
        />
      ))}
    </View>
  );
}
