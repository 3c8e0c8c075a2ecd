import {View} from 'react-native';
import {runOnUIAsync} from 'react-native-worklets';

import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {type Rotation, useDevice, useFontScale} from '@/device';

import {describeDirection} from './panning';
import type {TourCamera} from './useTourCamera';

const BUTTONS = [
  {label: 'Left', icon: 'arrow-left', rotation: {rightDegrees: -30, upDegrees: 0}},
  {label: 'Up', icon: 'arrow-up', rotation: {rightDegrees: 0, upDegrees: 15}},
  {label: 'Down', icon: 'arrow-down', rotation: {rightDegrees: 0, upDegrees: -15}},
  {label: 'Right', icon: 'arrow-right', rotation: {rightDegrees: 30, upDegrees: 0}},
] as const;
/** Larger captions do not fit four across, so the arrows stand alone. */
const MAXIMUM_CAPTION_FONT_SCALE = 1.5;

export function LookButtons({camera}: {camera: TourCamera}) {
  const {accessibility} = useDevice();
  const fontScale = useFontScale();

  async function turnCamera(rotation: Rotation): Promise<void> {
    const direction = await runOnUIAsync(camera.animateRotation, rotation);
    accessibility.announce(describeDirection(direction));
  }

  return (
    <View className="flex-row gap-2">
      {BUTTONS.map(({label, icon, rotation}) => (
        <Pressable
          key={label}
          role="button"
          label={`Look ${label.toLowerCase()}`}
          onPress={() => turnCamera(rotation)}
          className="min-h-14 flex-1 items-center justify-center rounded-lg bg-muted py-1.5">
          <Icon name={icon} size={26} />
          {fontScale <= MAXIMUM_CAPTION_FONT_SCALE && <Text variant="caption">{label}</Text>}
        </Pressable>
      ))}
    </View>
  );
}
