import clsx from 'clsx';
import {useState} from 'react';
import {View} from 'react-native';

import type {PlaceFact} from '@/api/generated';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {useLayout} from '@/hooks/useLayout';

import {type ExperiencedCounts, hasInformation} from '../placeFacts';
import {FactRow} from './FactRow';

interface FactGroupProps {
  title: string;
  facts: PlaceFact[];
  experiencedCounts: ExperiencedCounts;
}

export function FactGroup({title, facts, experiencedCounts}: FactGroupProps) {
  const {isCramped} = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFacts = facts.filter(fact => hasInformation(fact, experiencedCounts));
  const foldedFacts = facts.filter(fact => !visibleFacts.includes(fact));
  const isSingleRow = visibleFacts.length === 0 && !isCramped;

  const renderFact = (fact: PlaceFact) => (
    <FactRow
      key={fact.criterionId}
      fact={fact}
      reviewerCount={experiencedCounts[fact.criterionId]}
    />
  );

  return (
    <View className="py-1.5">
      <View className={clsx(isSingleRow && 'flex-row items-center justify-between gap-x-3')}>
        <Text variant="strong" role="heading" className="shrink py-2.5">
          {title}
        </Text>
        {visibleFacts.map(renderFact)}
        {foldedFacts.length > 0 && (
          <Pressable
            role="button"
            label={`${foldedFacts.length} unknown in ${title}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className={clsx(
              'flex-row items-center gap-1',
              isCramped ? 'justify-between' : 'justify-end',
            )}>
            <Text variant="smallLabel" color="secondary">
              {`${foldedFacts.length} unknown`}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="secondary" />
          </Pressable>
        )}
      </View>
      {isExpanded && foldedFacts.map(renderFact)}
    </View>
  );
}
