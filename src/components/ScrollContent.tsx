import clsx from 'clsx';
import {type ReactNode, useContext} from 'react';
import {type ScrollViewProps, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {useFontScale} from '@/device';
import {useBottomInset} from '@/hooks/useBottomInset';

import {FooterHeightContext} from './FooterHeightContext';

/** From the caret to the bottom of the field's error line, at the default text size. */
const FIELD_CLEARANCE = 48;

interface ScrollContentProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'refreshControl' | 'scrollEventThrottle'
> {
  width?: 'reading' | 'page';
  /** Applies to the content column, for example `gap-6 px-5`. */
  className?: string;
  children: ReactNode;
}

export function ScrollContent({width, className, children, ...props}: ScrollContentProps) {
  const bottomInset = useBottomInset();
  const footerHeight = useContext(FooterHeightContext);
  const fontScale = useFontScale();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE * fontScale}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{flexGrow: 1, paddingBottom: bottomInset + 24}}
      {...props}>
      <View
        className={clsx(
          'w-full grow self-center',
          width === 'page' ? 'max-w-page' : 'max-w-reading',
          className,
        )}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
