import type {UseQueryResult} from '@tanstack/react-query';
import {View} from 'react-native';

import {getErrorMessage, getErrorStatus} from '@/api/errors';

import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';

interface DetailPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  /** For example "event". */
  noun: string;
}

export function isNotFoundError(error: unknown): boolean {
  return getErrorStatus(error) === 404;
}

/** What a page about one item shows until it has the item: loading, not found or failed. */
export function DetailPlaceholder({query: {error, refetch}, noun}: DetailPlaceholderProps) {
  if (isNotFoundError(error)) {
    return (
      <EmptyState
        illustration="magnifier"
        title={`This ${noun} isn’t available`}
        isScreenTitle
        message={getErrorMessage(error)}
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
