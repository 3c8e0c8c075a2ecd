import {useIsOnline} from '@/hooks/useIsOnline';
import {formatFetchTime} from '@/offline/offlineText';
import {OFFLINE_MESSAGE} from '@/offline/useRequireOnline';

import {OfflineNotice} from './OfflineNotice';

interface OfflineBannerProps {
  /** Epoch milliseconds of the data on screen, such as `query.dataUpdatedAt`; 0 for none. */
  fetchedAt?: number;
  /** A refresh failed, so the data is old although the device is online. */
  isStale?: boolean;
  onRetry?: () => void;
  className?: string;
}

/** Renders nothing while the device is online and the data is fresh. */
export function OfflineBanner({fetchedAt = 0, isStale, onRetry, className}: OfflineBannerProps) {
  const isOnline = useIsOnline();
  if (isOnline && !(isStale && fetchedAt > 0)) {
    return null;
  }
  const lines = [
    !isOnline && OFFLINE_MESSAGE,
    fetchedAt > 0 && `Showing saved data from ${formatFetchTime(fetchedAt)}`,
  ];
  return (
    <OfflineNotice
      message={lines.filter(Boolean).join('\n')}
      action={isOnline && onRetry ? {label: 'Try again', onPress: () => onRetry()} : undefined}
      isAnnounced
      className={className}
    />
  );
}
