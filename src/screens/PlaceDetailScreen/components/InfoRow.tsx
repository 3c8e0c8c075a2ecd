import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from '@/components/Icon';
import {useFontScale} from '@/device';
import {useLayout} from '@/hooks/useLayout';
import {typeScale} from '@/theme/tokens';

export function InfoRow({icon, children}: {icon: IconName; children: ReactNode}) {
  const lineHeight = typeScale.base[1] * useFontScale();
  const {isCramped} = useLayout();
  return (
    <View className="flex-row items-start gap-3 py-1.5">
      {!isCramped && (
        <View className="justify-center" style={{height: lineHeight}}>
          <Icon name={icon} color="secondary" />
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}
