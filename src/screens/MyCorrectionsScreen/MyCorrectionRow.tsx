import dayjs from 'dayjs';
import {View} from 'react-native';

import type {CorrectionDetail} from '@/api/generated';
import {IconText} from '@/components/IconText';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {FactSummary} from '@/components/corrections/FactSummary';
import {OpenPlaceButton} from '@/components/corrections/OpenPlaceButton';
import {formatCorrectionAddress, getCorrectionTopic} from '@/components/corrections/correctionText';
import {DecisionStatusBadge} from '@/components/moderation/DecisionStatusBadge';

export function MyCorrectionRow({correction}: {correction: CorrectionDetail}) {
  const {placeId, placeName, value, note, rejectReason} = correction;
  const topic = getCorrectionTopic(correction);

  return (
    <View className="gap-3 p-5">
      <View className="gap-2">
        <View accessible className="flex-row flex-wrap items-center justify-between gap-2">
          <DecisionStatusBadge status={correction.status} />
          <Text variant="small">Sent {dayjs(correction.createdAt).format('D MMM YYYY')}</Text>
        </View>
        <Text variant="heading">{placeName}</Text>
        {value ? (
          <FactSummary label={topic.label} value={value} note={note} />
        ) : (
          <>
            <IconText icon={topic.icon}>
              {[topic.label, formatCorrectionAddress(correction)].filter(Boolean).join(' · ')}
            </IconText>
            {note && <Text color="secondary">{note}</Text>}
          </>
        )}
      </View>
      {rejectReason && (
        <Notice tone="neutral" icon="message-text-outline" message={`Reason: ${rejectReason}`} />
      )}
      {placeId && <OpenPlaceButton placeId={placeId} placeName={placeName} />}
    </View>
  );
}
