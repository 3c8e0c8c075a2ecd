import {View} from 'react-native';

import type {PendingCorrection} from '@/api/generated';
import {CATEGORIES} from '@/utils/categories';

import {Badge} from '../Badge';
import {IconText} from '../IconText';
import {Text} from '../Text';
import {formatSubmissionTime} from '../moderation/formatSubmissionTime';
import {CorrectionDecision} from './CorrectionDecision';
import {FactSummary} from './FactSummary';
import {OpenPlaceButton} from './OpenPlaceButton';
import {formatCorrectionAddress, getCorrectionTopic} from './correctionText';

export function PendingCorrectionCard({correction}: {correction: PendingCorrection}) {
  const {placeId, placeName, category, value, note, isPositionApproximate} = correction;
  const location = [category && CATEGORIES[category].label, formatCorrectionAddress(correction)];

  return (
    <View className="gap-3 p-5">
      <View className="gap-1">
        <View className="mb-1 flex-row flex-wrap gap-1.5">
          <Badge {...getCorrectionTopic(correction)} tone="neutral" />
          {correction.isCertified && <Badge label="Certified" icon="check-decagram" tone="info" />}
        </View>
        <Text variant="heading">{placeName}</Text>
        <Text variant="small">{location.filter(Boolean).join(' · ')}</Text>
        <Text variant="small">
          Suggested by {correction.authorName ?? 'a member'} ·{' '}
          {formatSubmissionTime(correction.createdAt)}
        </Text>
      </View>
      {value ? (
        <View className="gap-2">
          <FactSummary label="Now" value={correction.currentValue} note={correction.currentNote} />
          <FactSummary label="Suggested" value={value} note={note} />
        </View>
      ) : (
        note && <Text>{note}</Text>
      )}
      {placeId ? (
        <OpenPlaceButton placeId={placeId} placeName={placeName} />
      ) : (
        <IconText icon={isPositionApproximate ? 'map-marker-question-outline' : 'crosshairs-gps'}>
          {isPositionApproximate
            ? 'Typed address. You set the position when you approve.'
            : 'Position from the member’s phone'}
        </IconText>
      )}
      {correction.kind === 'closure' && (
        <Text variant="small">Approve marks the place as closed and removes it from search.</Text>
      )}
      <CorrectionDecision key={correction.id} correction={correction} />
    </View>
  );
}
