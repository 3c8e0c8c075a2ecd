import clsx from 'clsx';
import {type Control, useController} from 'react-hook-form';
import {View} from 'react-native';

import type {ReviewContent} from '@/api/generated';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {Field} from '@/components/form/Field';
import {RATINGS} from '@/components/reviews/Stars';
import {useLayout} from '@/hooks/useLayout';

const RATING_WORDS = ['Very poor', 'Poor', 'Fair', 'Good', 'Excellent'];

interface RatingFieldProps {
  control: Control<Required<ReviewContent>>;
  name: 'rating' | 'accessRating';
  label: string;
  hint: string;
  requiredMessage: string;
}

export function RatingField({control, name, label, hint, requiredMessage}: RatingFieldProps) {
  const {isNarrow} = useLayout();
  const {field, fieldState} = useController({
    control,
    name,
    rules: {min: {value: 1, message: requiredMessage}},
  });

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View className={clsx(!isNarrow && 'flex-row items-center gap-x-2')}>
        <View role="radiogroup" aria-label={label} className="-ml-1.5 flex-row">
          {RATINGS.map(rating => (
            <Pressable
              key={rating}
              role="radio"
              label={`${label}: ${rating} out of 5, ${RATING_WORDS[rating - 1]}`}
              aria-checked={rating === field.value}
              onPress={() => field.onChange(rating)}
              className="size-12 items-center justify-center">
              <Icon
                name={rating <= field.value ? 'star' : 'star-outline'}
                size={40}
                color={rating <= field.value ? 'star' : 'outline'}
              />
            </Pressable>
          ))}
        </View>
        <Text aria-hidden variant="label">
          {RATING_WORDS[field.value - 1]}
        </Text>
      </View>
    </Field>
  );
}
