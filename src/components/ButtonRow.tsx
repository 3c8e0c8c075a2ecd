import {Children, type ReactNode, createContext} from 'react';
import {View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';

/** Tells a button to fill its cell, which is as tall as the row's tallest label. */
export const IsInButtonRowContext = createContext(false);

/** Buttons of equal size side by side, stacked when large text leaves too little room. */
export function ButtonRow({children}: {children: ReactNode}) {
  const {isCramped} = useLayout();
  if (isCramped) {
    return <View className="gap-2">{children}</View>;
  }
  return (
    <View className="flex-row gap-2.5">
      <IsInButtonRowContext value>
        {Children.map(children, button => button && <View className="flex-1">{button}</View>)}
      </IsInButtonRowContext>
    </View>
  );
}
