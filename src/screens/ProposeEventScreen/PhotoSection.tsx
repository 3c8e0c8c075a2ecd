import {useController, useFormContext} from 'react-hook-form';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {DescribedImage} from '@/components/DescribedImage';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {FieldError} from '@/components/form/FieldError';
import {FormSection} from '@/components/form/FormSection';
import {TextField} from '@/components/form/TextField';
import {buildLengthRule} from '@/utils/buildLengthRule';

import type {EventFormValues} from './formValues';
import {usePhotoUpload} from './usePhotoUpload';

const DESCRIPTION_RULES = buildLengthRule(1, 200, 'Say what the photo shows.');

export function PhotoSection() {
  const {control} = useFormContext<EventFormValues>();
  const {field, fieldState} = useController({
    control,
    name: 'photo',
    rules: {
      validate: photo => photo?.id !== null || 'Let the photo finish uploading, or remove it.',
    },
  });
  const {pickPhoto, removePhoto, retryUpload, percent, errorMessage} = usePhotoUpload(
    field.onChange,
  );

  return (
    <FormSection title="Photo" hint="Optional. A picture of the entrance helps people plan.">
      {field.value ? (
        <>
          <View className="gap-3">
            <DescribedImage uri={field.value.uri} description="Your photo" />
            {percent !== null && (
              <View
                accessible
                role="progressbar"
                aria-label="Uploading photo"
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                className="gap-1.5">
                <View className="h-2 overflow-hidden rounded-full bg-neutral-tint">
                  <View className="h-2 bg-primary" style={{width: `${percent}%`}} />
                </View>
                <Text variant="small">Uploading, {percent}%</Text>
              </View>
            )}
            {errorMessage && (
              <Notice
                tone="negative"
                message={`The photo didn’t upload. ${errorMessage}`}
                action={{label: 'Try again', onPress: retryUpload}}
              />
            )}
            {!errorMessage && <FieldError message={fieldState.error?.message} />}
            <Button
              label="Remove photo"
              icon="trash-can-outline"
              variant="secondary"
              size="compact"
              onPress={removePhoto}
            />
          </View>
          <TextField
            control={control}
            name="photoDescription"
            rules={DESCRIPTION_RULES}
            label="Photo description"
            hint="Read out to people who cannot see it."
          />
        </>
      ) : (
        <Button label="Add a photo" icon="image-plus" variant="outlined" onPress={pickPhoto} />
      )}
    </FormSection>
  );
}
