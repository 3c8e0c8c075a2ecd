import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {StatusBar, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomInset} from '@/hooks/useBottomInset';
import {useIsDarkTheme} from '@/theme/useColors';

import {ActionBar} from './ActionBar';
import {FooterHeightContext} from './FooterHeightContext';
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
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      className="flex-1 bg-background"
      style={!isFullBleed && {paddingTop: top, paddingLeft: left, paddingRight: right}}>
      {isFocused && (
        <StatusBar barStyle={isDark || isFullBleed ? 'light-content' : 'dark-content'} />
      )}
      {header === undefined ? <ScreenHeader {...headerProps} /> : header}
      <View className="flex-1">
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
        {/* A toast at the app's root would cover the footer. */}
        {isFocused && <Toast isAboveFooter={Boolean(footer)} />}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{opened: bottomInset}}
          onLayout={({nativeEvent}) => setFooterHeight(nativeEvent.layout.height - bottomInset)}>
          <ActionBar bottomInset={bottomInset}>{footer}</ActionBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}
