import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {filtersAtom} from '@/atoms/filtersAtom';
import {Badge} from '@/components/Badge';
import {Text} from '@/components/Text';
import {matchNeeds} from '@/components/places/matchNeeds';
import {getMatchScore} from '@/components/places/placeCardContent';
import {formatCount} from '@/utils/format';

import {FactRow} from '../components/FactRow';
import {SetNeedsPrompt} from '../components/SetNeedsPrompt';
import type {ExperiencedCounts} from '../placeFacts';

interface NeedsSectionProps {
  place: PlaceDetail;
  experiencedCounts: ExperiencedCounts;
}

export function NeedsSection({place, experiencedCounts}: NeedsSectionProps) {
  const {criteriaIds} = useAtomValue(filtersAtom);
  const facts = place.criteria.filter(fact => criteriaIds.includes(fact.criterionId));
  const score = getMatchScore({...place, ...matchNeeds(place.criteria, criteriaIds)});
  if (!score) {
    return <SetNeedsPrompt />;
  }

  return (
    <View className="px-5 pb-3 pt-5">
      <View
        accessible
        role="heading"
        aria-label={`Your needs: ${score.metCount} of ${formatCount(score.requestedCount, 'need')} met`}
        className="mb-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="title" role="none">
          Your needs
        </Text>
        <View>
          <Badge label={`${score.metCount}/${score.requestedCount} met`} tone={score.tone} />
        </View>
      </View>
      {facts.map(fact => (
        <FactRow
          key={fact.criterionId}
          fact={fact}
          reviewerCount={experiencedCounts[fact.criterionId]}
        />
      ))}
    </View>
  );
}
