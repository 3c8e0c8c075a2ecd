import clsx from 'clsx';
import {useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';
import {useColors} from '@/theme/useColors';

import {Icon} from './Icon';
import {IconButton} from './IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string;
  /** Replaces `placeholder` at large text sizes: a placeholder cannot wrap. */
  shortPlaceholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder,
  shortPlaceholder = 'Search',
  className,
  ...inputProps
}: SearchFieldProps) {
  const colors = useColors();
  const {isCramped} = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-lg border bg-muted',
        isCramped ? 'pl-1' : 'pl-3',
        isFocused ? 'border-link' : 'border-muted',
        className,
      )}>
      {!isCramped && <Icon name="magnify" size={22} color="secondary" />}
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={isCramped ? shortPlaceholder : placeholder}
        placeholderTextColor={colors.secondary}
        className="min-h-12 min-w-0 flex-1 px-2 py-2 font-regular text-input text-heading"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="secondary"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
