import {useIsFocused} from '@react-navigation/native';
import clsx from 'clsx';
import {type ReactNode, useEffect} from 'react';
import {Keyboard, Modal, Pressable, ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ActionBar} from '@/components/ActionBar';
import {IconButton} from '@/components/IconButton';
import {ScreenTitle} from '@/components/ScreenTitle';
import {getLastPressedControl} from '@/components/lastPressedControl';
import {useLayout} from '@/hooks/useLayout';
import {useMoveFocus} from '@/hooks/useMoveFocus';

interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  /** Called for Close, the scrim, Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** Takes the full height, so that the sheet does not jump as its content changes. */
  isTall?: boolean;
  children?: ReactNode;
}

export function BottomSheet({isOpen, title, onClose, footer, isTall, children}: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const moveFocus = useMoveFocus();
  const isScreenFocused = useIsFocused();
  // On a tablet it is a centred dialog, clear of the home bar.
  const {isTablet} = useLayout();
  const bottomInset = isTablet ? 0 : insets.bottom;

  // Otherwise iOS refocuses the previous field when the sheet closes, and scrolls back to it.
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    const opener = getLastPressedControl();
    if (isOpen && opener) {
      return () => {
        moveFocus(opener);
      };
    }
  }, [isOpen, moveFocus]);

  return (
    <Modal
      // A modal has its own window, which would cover sign-in after a 401 or a page opened by a link.
      visible={isOpen && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        <View
          className={clsx('flex-1 bg-scrim', isTablet ? 'justify-center' : 'justify-end')}
          style={{paddingTop: insets.top + 24, paddingBottom: isTablet ? insets.bottom + 24 : 0}}>
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            className={clsx(
              'w-full max-w-[600px] shrink self-center overflow-hidden bg-raised',
              isTablet ? 'max-h-[820px] rounded-2xl' : 'rounded-t-2xl',
              isTall && 'grow',
            )}>
            <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2.5 pt-3">
              <ScreenTitle className="flex-1">{title}</ScreenTitle>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="px-5" style={{paddingBottom: 20 + (footer ? 0 : bottomInset)}}>
                {children}
              </View>
            </ScrollView>
            {footer && <ActionBar bottomInset={bottomInset}>{footer}</ActionBar>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
