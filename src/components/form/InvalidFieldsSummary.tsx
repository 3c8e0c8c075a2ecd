import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLayout} from '@/hooks/useLayout';

import {IconText} from '../IconText';

/** Goes above a submit button, since an invalid field can be off screen. Null `message` hides it. */
export function InvalidFieldsSummary({message}: {message: string | null}) {
  const {isCramped} = useLayout();
  // Each field announces its own error.
  useAnnouncement(message && 'Not sent.');
  if (!message) {
    return null;
  }
  return (
    <IconText icon="alert-circle" color="negative">
      {isCramped ? 'Check the form.' : `Not sent. ${message}`}
    </IconText>
  );
}
