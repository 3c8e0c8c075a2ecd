import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomInset} from '@/hooks/useBottomInset';
import {useIsDarkTheme} from '@/theme/useColors';

import {ActionBar} from './ActionBar';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {Toast} from './Toast';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header; null removes it. */
  header?: ReactNode;
  /** Actions fixed to the bottom edge, above the keyboard. */
  footer?: ReactNode;
  /** The content draws a dark surface under the status bar and applies the safe areas itself. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The root of every screen. Its content is usually `ScrollContent` or `PagedList`. */
export function Screen({header, footer, isFullBleed, children, ...headerProps}: ScreenProps) {
  const {top, left, right} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const isDark = useIsDarkTheme();

  return (
    <View
      className="flex-1 bg-background"
      style={!isFullBleed && {paddingTop: top, paddingLeft: left, paddingRight: right}}>
      {isFocused && (
        <StatusBar barStyle={isDark || isFullBleed ? 'light-content' : 'dark-content'} />
      )}
      {header === undefined ? <ScreenHeader {...headerProps} /> : header}
      <View className="flex-1">
        {children}
        {/* A toast at the app's root would be hidden by native modals and cover the footer. */}
        {isFocused && <Toast bottomInset={footer ? 0 : bottomInset} />}
      </View>
      {footer && (
        <KeyboardStickyView offset={{opened: bottomInset}}>
          <ActionBar bottomInset={bottomInset}>{footer}</ActionBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}
