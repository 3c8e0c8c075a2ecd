import {View} from 'react-native';

import type {ReviewDetail} from '@/api/generated';
import {useCriterionLabel} from '@/hooks/useCriteria';

import {Badge} from '../Badge';
import {IconText} from '../IconText';
import {Text} from '../Text';
import {Stars} from './Stars';

export function ReviewBody({review}: {review: ReviewDetail}) {
  const getLabel = useCriterionLabel();
  const {rating, accessRating, text, criteriaExperienced} = review;
  const experiencedLabels = criteriaExperienced.map(id => getLabel(id).toLowerCase());

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={`Overall ${rating} out of 5, accessibility ${accessRating} out of 5`}
        className="flex-row flex-wrap items-center gap-2">
        <Stars rating={rating} />
        <Badge label={`Accessibility ${accessRating}/5`} tone="info" icon="human" />
      </View>
      <Text>{text}</Text>
      {experiencedLabels.length > 0 && (
        <IconText icon="check">{`Experienced: ${experiencedLabels.join(', ')}`}</IconText>
      )}
    </View>
  );
}
