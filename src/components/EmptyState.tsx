import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';

import {Button} from './Button';
import {Illustration, type IllustrationName} from './Illustration';
import {ScreenTitle} from './ScreenTitle';
import {Text} from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  /** The state is the whole screen, so its title takes screen-reader focus. */
  isScreenTitle?: boolean;
  /** Says what to do next. */
  message?: string;
  action?: {label: string; onPress: () => void};
  /** Further actions, below the main one. */
  children?: ReactNode;
}

/** Does not scroll by itself: put it in `ScrollContent` or a list. */
export function EmptyState({
  illustration,
  title,
  isScreenTitle,
  message,
  action,
  children,
}: EmptyStateProps) {
  const {isCramped} = useLayout();
  const Title = isScreenTitle ? ScreenTitle : Text;
  return (
    <View
      className={clsx(
        'w-full max-w-[420px] items-center self-center px-5',
        isCramped ? 'py-5' : 'py-10',
      )}>
      {!isCramped && (
        <View className="mb-5 size-32 items-center justify-center rounded-full bg-info-tint">
          <Illustration name={illustration} size={72} />
        </View>
      )}
      <Title variant="title" className="text-center">
        {title}
      </Title>
      {message && (
        <Text color="secondary" className="mt-2 text-center">
          {message}
        </Text>
      )}
      <View className="mt-6 w-full max-w-[300px] gap-2">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
