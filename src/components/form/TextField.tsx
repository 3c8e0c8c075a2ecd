import clsx from 'clsx';
import {useState} from 'react';
import {
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
  useController,
} from 'react-hook-form';
import {TextInput, type TextInputProps} from 'react-native';

import {useLayout} from '@/hooks/useLayout';
import {useColors} from '@/theme/useColors';

import {Field} from './Field';

interface TextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>>
  extends
    Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>,
    Omit<TextInputProps, 'onBlur' | 'onChangeText' | 'onFocus' | 'value'> {
  label: string;
  hint?: string;
  /** Shows "12 / 2000". It does not cut pasted text: enforce the limit in `rules`. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  characterLimit,
  className,
  ...inputProps
}: TextFieldProps<Values, Name>) {
  const colors = useColors();
  const {isCramped} = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const {field, fieldState} = useController({control, name, rules});
  const text: string = field.value ?? '';
  const error = fieldState.error?.message;
  const validBorderClassName = isFocused ? 'border-link' : 'border-outline';

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={characterLimit ? `${[...text].length} / ${characterLimit}` : undefined}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={text}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          field.onBlur();
        }}
        placeholderTextColor={colors.secondary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-lg border px-3.5 py-3 font-regular text-heading',
          inputProps.multiline ? 'text-base' : 'min-h-[52px] text-input',
          error ? 'border-negative' : validBorderClassName,
          inputProps.multiline && (isCramped ? 'min-h-56' : 'min-h-36'),
          className,
        )}
        {...inputProps}
      />
    </Field>
  );
}
