import {Controller, useForm} from 'react-hook-form';
import {View} from 'react-native';

import {getErrorStatus} from '@/api/errors';
import type {MyReview, ReviewContent} from '@/api/generated';
import type {NamedTarget} from '@/api/targets';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SectionBand} from '@/components/SectionBand';
import {Text} from '@/components/Text';
import {Field} from '@/components/form/Field';
import {InvalidFieldsSummary} from '@/components/form/InvalidFieldsSummary';
import {SubmitError} from '@/components/form/SubmitError';
import {TextField} from '@/components/form/TextField';
import {NeedsChecklist} from '@/components/needs/NeedsChecklist';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useLayout} from '@/hooks/useLayout';
import {LeaveDraftGuard} from '@/modals/LeaveDraftGuard';
import {buildLengthRule} from '@/utils/buildLengthRule';

import {RatingField} from './RatingField';
import {useSaveReview} from './useSaveReview';

const MAXIMUM_TEXT_LENGTH = 2000;
const TEXT_RULE = buildLengthRule(10, MAXIMUM_TEXT_LENGTH, 'Write at least 10 characters.');

interface ReviewFormProps {
  target: NamedTarget;
  existingReview: MyReview | null;
}

export function ReviewForm({target, existingReview}: ReviewFormProps) {
  const isOnline = useIsOnline();
  const {isCramped} = useLayout();
  const save = useSaveReview(target, existingReview?.id);
  const {control, handleSubmit, formState} = useForm<Required<ReviewContent>>({
    defaultValues: {
      rating: existingReview?.rating ?? 0,
      accessRating: existingReview?.accessRating ?? 0,
      text: existingReview?.text ?? '',
      // Never filled from the profile: a review is public, and needs are health data.
      criteriaExperienced: existingReview?.criteriaExperienced ?? [],
    },
  });
  const targetName = target.targetName ?? existingReview?.targetName;
  const title = existingReview ? 'Edit your review' : 'Write a review';
  const {errors, isDirty} = formState;

  return (
    <Screen
      title={isCramped ? 'Review' : title}
      isModal
      footer={
        <>
          {getErrorStatus(save.error) === 409 ? (
            <Notice
              tone="warning"
              message={`You have already reviewed this ${target.targetType}. Save again to replace that review.`}
              isAnnounced
            />
          ) : (
            <SubmitError error={save.error} />
          )}
          {/* A rating cannot take keyboard focus, so its own error may be out of sight. */}
          <InvalidFieldsSummary
            message={errors.rating || errors.accessRating ? 'Choose both ratings.' : null}
          />
          <Button
            label="Save review"
            isDisabled={!isOnline}
            isLoading={save.isPending}
            onPress={handleSubmit(content => save.mutate(content))}
          />
        </>
      }>
      <ScrollContent>
        <View className="gap-5 px-5 pb-6 pt-1">
          {targetName && <Text variant="title">{targetName}</Text>}
          {existingReview?.status === 'hidden' && (
            <Notice
              tone="warning"
              icon="eye-off-outline"
              message="This review stays hidden even if you edit it. If you delete it and write a new one, a moderator will check that."
            />
          )}
          <RatingField
            control={control}
            name="rating"
            label="Overall rating"
            hint="How was your visit?"
            requiredMessage="Choose an overall rating."
          />
          <RatingField
            control={control}
            name="accessRating"
            label="Accessibility rating"
            hint="How well did it work for you?"
            requiredMessage="Choose an accessibility rating."
          />
          <TextField
            control={control}
            name="text"
            rules={TEXT_RULE}
            label="Your review"
            hint="What would you have wanted to know before you went?"
            characterLimit={MAXIMUM_TEXT_LENGTH}
            multiline
          />
        </View>
        <SectionBand />
        <View className="px-5 pt-6">
          <Field
            label="What did you experience? (optional)"
            hint="Tick only what was there and worked. Everyone who sees your review sees this, so we never fill it in from your needs.">
            <Controller
              control={control}
              name="criteriaExperienced"
              render={({field}) => (
                <NeedsChecklist
                  selectedIds={field.value}
                  onChange={field.onChange}
                  hasDescriptions
                  isCompact
                />
              )}
            />
          </Field>
        </View>
      </ScrollContent>
      <LeaveDraftGuard hasDraft={isDirty} isFinished={save.isSuccess} />
    </Screen>
  );
}
