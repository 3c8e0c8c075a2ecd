import type {ReactNode} from 'react';
import {View} from 'react-native';

import {shadows} from '@/theme/tokens';

interface ActionBarProps {
  bottomInset: number;
  children: ReactNode;
}

export function ActionBar({bottomInset, children}: ActionBarProps) {
  return (
    <View
      className="border-t border-divider bg-raised"
      style={{paddingBottom: bottomInset, boxShadow: shadows.bar}}>
      <View className="w-full max-w-reading gap-2 self-center px-5 py-3">{children}</View>
    </View>
  );
}
