import {useIsOnline} from '@/hooks/useIsOnline';

import {Notice} from './Notice';

interface SectionErrorNoticeProps {
  message: string;
  onRetry: () => void;
}

/** Replaces one section of a screen whose other sections may have loaded. */
export function SectionErrorNotice({message, onRetry}: SectionErrorNoticeProps) {
  const isOnline = useIsOnline();
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message={isOnline ? message : `${message} You are offline.`}
      action={isOnline ? {label: 'Try again', onPress: () => onRetry()} : undefined}
      className="mx-5"
    />
  );
}
