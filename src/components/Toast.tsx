import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';

import {toastAtom} from '@/atoms/toastAtom';
import {useBottomInset} from '@/hooks/useBottomInset';
import {shadows} from '@/theme/tokens';

import {Text} from './Text';

const MINIMUM_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 80;

export function Toast({isAboveFooter}: {isAboveFooter: boolean}) {
  const bottomInset = useBottomInset();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setToast(null),
      Math.max(MINIMUM_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS),
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="pointer-events-none absolute inset-x-0 px-5"
      style={{bottom: (isAboveFooter ? 0 : bottomInset) + 16}}>
      <KeyboardStickyView offset={{opened: bottomInset}} style={{alignItems: 'center'}}>
        <View
          role="alert"
          className="max-w-full rounded-lg bg-inverse px-5 py-3.5"
          style={{boxShadow: shadows.floating}}>
          <Text color="onInverse">{toast.message}</Text>
        </View>
      </KeyboardStickyView>
    </View>
  );
}
