import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {IconText} from '../IconText';

/** A field's inline error, spoken when it appears. Renders nothing without a message. */
export function FieldError({message}: {message: string | undefined}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert">
      <IconText icon="alert-circle" color="negative">
        {message}
      </IconText>
    </View>
  );
}
