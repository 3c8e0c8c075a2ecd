import {Fragment} from 'react';
import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {Divider} from '@/components/Divider';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useOpenCorrection} from '@/components/corrections/useOpenCorrection';
import {useCriteria} from '@/hooks/useCriteria';
import {CRITERION_GROUPS} from '@/utils/criteria';

import {AttributionLink} from '../components/AttributionLink';
import {FactGroup} from '../components/FactGroup';
import {type ExperiencedCounts, hasInformation} from '../placeFacts';

interface AccessibilitySectionProps {
  place: PlaceDetail;
  experiencedCounts: ExperiencedCounts;
}

export function AccessibilitySection({place, experiencedCounts}: AccessibilitySectionProps) {
  const {data: catalogue = []} = useCriteria();
  const openCorrection = useOpenCorrection(place.id);
  const groupIds = new Map(catalogue.map(criterion => [criterion.id, criterion.group]));
  // Facts stay visible, ungrouped, while the catalogue is missing or older than the place.
  const groups = [...CRITERION_GROUPS, {id: undefined, label: 'Other needs'}]
    .map(({id, label}) => ({
      label: catalogue.length > 0 ? label : 'All needs',
      facts: place.criteria.filter(fact => groupIds.get(fact.criterionId) === id),
    }))
    .filter(group => group.facts.length > 0);

  return (
    <View className="gap-3 px-5 pb-2 pt-5">
      <Text variant="title">Accessibility</Text>
      {place.certified && (
        <Notice
          icon="check-decagram"
          message="Certified means that Waywell vouches for this information. It does not mean that every need is met."
        />
      )}
      {!place.criteria.some(fact => hasInformation(fact, experiencedCounts)) && (
        <Notice
          tone="neutral"
          icon="help-circle-outline"
          message="Nobody has recorded access here yet. Unknown does not mean no, so ask the place before you go."
          action={
            place.status === 'listed'
              ? {label: 'Add what you know', onPress: openCorrection}
              : undefined
          }
        />
      )}
      <View>
        {groups.map(({label, facts}, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <FactGroup title={label} facts={facts} experiencedCounts={experiencedCounts} />
          </Fragment>
        ))}
        {place.attributions.length > 0 && (
          <View className="border-t border-divider pb-2 pt-4">
            <Text variant="smallLabel" role="heading">
              Sources
            </Text>
            {place.attributions.map(attribution => (
              <AttributionLink key={attribution.text} attribution={attribution} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
