import clsx from 'clsx';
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
  /** Comes last in the scrolling content. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A modal screen that asks one question. */
export function AccountStep({
  illustration,
  title,
  message,
  footer,
  secondaryAction,
  children,
}: AccountStepProps) {
  const {isCramped, isTablet} = useLayout();
  return (
    <Screen isModal footer={!isTablet && footer}>
      <ScrollContent className={clsx('gap-5 px-5', isTablet && 'pt-10')}>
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
        {/* At the bottom of a tablet, the button would be far from its field. */}
        {isTablet && <View className="gap-2">{footer}</View>}
        {secondaryAction}
      </ScrollContent>
    </Screen>
  );
}
