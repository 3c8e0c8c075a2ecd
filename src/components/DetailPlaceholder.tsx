import {StackActions, useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {View} from 'react-native';

import {getErrorMessage, getErrorStatus} from '@/api/errors';

import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';

const LIST_TABS = {
  event: {label: 'See other events', screen: 'Events'},
  article: {label: 'See the latest news', screen: 'News'},
} as const;

interface DetailPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  noun: keyof typeof LIST_TABS;
}

export function isNotFoundError(error: unknown): boolean {
  return getErrorStatus(error) === 404;
}

/** What a page about one item shows until it has the item: loading, not found or failed. */
export function DetailPlaceholder({query: {error, refetch}, noun}: DetailPlaceholderProps) {
  const navigation = useNavigation();
  if (isNotFoundError(error)) {
    const {label, screen} = LIST_TABS[noun];
    return (
      <EmptyState
        illustration="magnifier"
        title={`This ${noun} isn’t available`}
        isScreenTitle
        message={getErrorMessage(error)}
        action={{label, onPress: () => navigation.dispatch(StackActions.popTo('Tabs', {screen}))}}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        title={`This ${noun} didn’t load`}
        isScreenTitle
        error={error}
        onRetry={refetch}
      />
    );
  }
  return (
    <Skeleton label={`Loading the ${noun}`}>
      <View className="gap-3 px-5">
        <View className="h-8 w-4/5 rounded-md bg-neutral-tint" />
        <View className="h-5 w-2/5 rounded-md bg-neutral-tint" />
        <View className="my-1 aspect-video rounded-xl bg-neutral-tint" />
        <View className="h-5 rounded-md bg-neutral-tint" />
        <View className="h-5 w-3/5 rounded-md bg-neutral-tint" />
      </View>
    </Skeleton>
  );
}
