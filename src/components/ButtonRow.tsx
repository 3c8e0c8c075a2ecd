import {Children, type ReactNode} from 'react';
import {View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';

/** Buttons of equal width side by side, stacked when large text leaves too little room. */
export function ButtonRow({children}: {children: ReactNode}) {
  const {isCramped} = useLayout();
  if (isCramped) {
    return <View className="gap-2">{children}</View>;
  }
  return (
    <View className="flex-row gap-2.5">
      {Children.map(children, button => button && <View className="flex-1">{button}</View>)}
    </View>
  );
}
