import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';

import {Illustration, type IllustrationName} from '../Illustration';
import {Screen} from '../Screen';
import {ScreenTitle} from '../ScreenTitle';
import {ScrollContent} from '../ScrollContent';
import {Text} from '../Text';

interface AccountStepProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A modal screen that asks one question. */
export function AccountStep({illustration, title, message, footer, children}: AccountStepProps) {
  const {isCramped} = useLayout();
  return (
    <Screen isModal footer={footer}>
      <ScrollContent className="gap-5 px-5">
        {!isCramped && (
          <View className="size-20 items-center justify-center rounded-full bg-info-tint">
            <Illustration name={illustration} size={46} />
          </View>
        )}
        <View className="gap-2">
          <ScreenTitle variant="display">{title}</ScreenTitle>
          <Text color="secondary">{message}</Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}
