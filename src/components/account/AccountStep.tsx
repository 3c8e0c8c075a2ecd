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
  message: ReactNode;
  footer: ReactNode;
  /** Comes last in the scrolling content. */
  secondaryContent?: ReactNode;
  children: ReactNode;
}

/** A modal screen that asks one question. */
export function AccountStep({
  illustration,
  title,
  message,
  footer,
  secondaryContent,
  children,
}: AccountStepProps) {
  const {isCramped, isTablet} = useLayout();
  // A fixed footer is far from the field on a tablet, and covers its error with large text.
  const isFooterInline = isTablet || isCramped;
  return (
    <Screen isModal footer={!isFooterInline && footer}>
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
        {isFooterInline && <View className="gap-2">{footer}</View>}
        {secondaryContent}
      </ScrollContent>
    </Screen>
  );
}
