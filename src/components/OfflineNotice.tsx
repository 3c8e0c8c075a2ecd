import {Notice, type NoticeProps} from './Notice';

/** A warning about the connection. The caller decides when it applies. */
export function OfflineNotice(props: Omit<NoticeProps, 'tone' | 'icon'>) {
  return <Notice tone="warning" icon="cloud-off-outline" {...props} />;
}
