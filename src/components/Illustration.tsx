import {memo} from 'react';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import drawings from '@/assets/illustrations/fluentEmoji.json';

export type IllustrationName = keyof typeof drawings;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

function IllustrationView({name, size}: IllustrationProps) {
  return (
    <View aria-hidden>
      <SvgXml xml={`<svg viewBox="0 0 32 32">${drawings[name]}</svg>`} width={size} height={size} />
    </View>
  );
}

export const Illustration = memo(IllustrationView);
