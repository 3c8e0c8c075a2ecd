import type {ReactNode} from 'react';

import {getErrorMessage, isConnectionError} from '@/api/errors';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsOnline} from '@/hooks/useIsOnline';

import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
  isScreenTitle?: boolean;
  /** Further actions, below "Try again". */
  children?: ReactNode;
}

export function ErrorState({
  error,
  onRetry,
  title = 'This didn’t load',
  isScreenTitle,
  children,
}: ErrorStateProps) {
  const isOnline = useIsOnline();
  const visibleTitle = isOnline ? title : 'You are offline';
  useAnnouncement(isScreenTitle ? null : visibleTitle);
  return (
    <EmptyState
      illustration={isConnectionError(error) ? 'antenna' : 'rainCloud'}
      title={visibleTitle}
      isScreenTitle={isScreenTitle}
      message={isOnline ? getErrorMessage(error) : 'This will load when you are back online.'}
      action={{label: 'Try again', onPress: () => onRetry()}}>
      {children}
    </EmptyState>
  );
}
