import clsx from 'clsx';
import {useState} from 'react';
import {type UseControllerProps, useController} from 'react-hook-form';
import {TextInput, View} from 'react-native';

import {Calendar} from '@/components/calendar/Calendar';
import {Field} from '@/components/form/Field';
import {PickerButton} from '@/components/form/PickerButton';
import {useLayout} from '@/hooks/useLayout';
import {BottomSheet} from '@/modals/BottomSheet';
import {useColors} from '@/theme/useColors';
import {getToday, parseWallTime} from '@/utils/wallTime';

import type {EventFormValues} from './formValues';
import {parseTimeText} from './schedule';

interface DateTimeFieldProps extends UseControllerProps<EventFormValues, 'start' | 'end'> {
  label: string;
  /** `YYYY-MM-DD`. Earlier days are disabled, as are past ones. */
  minimumDate?: string | null;
  onSelectDate?: (date: string) => void;
}

/** The time is typed: a dial or a wheel is hard to use with a tremor or a screen reader. */
export function DateTimeField({
  label,
  minimumDate,
  onSelectDate,
  ...controllerProps
}: DateTimeFieldProps) {
  const colors = useColors();
  const {isCramped} = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isTimeFocused, setIsTimeFocused] = useState(false);
  const {field, fieldState} = useController(controllerProps);
  const {date, timeText} = field.value;
  const error = fieldState.error?.message;
  const today = getToday();
  const validBorderClassName = isTimeFocused ? 'border-link' : 'border-outline';

  function selectDate(newDate: string) {
    field.onChange({date: newDate, timeText});
    onSelectDate?.(newDate);
    setIsSheetOpen(false);
  }

  function normalizeTime() {
    const time = parseTimeText(timeText);
    if (time) {
      field.onChange({date, timeText: time});
    }
  }

  return (
    <Field label={label} error={error}>
      <View className={clsx('gap-2', !isCramped && 'flex-row')}>
        <PickerButton
          label={`${label} date`}
          value={date && parseWallTime(date).format('ddd D MMM YYYY')}
          placeholder="Choose a date"
          icon="calendar-blank-outline"
          error={error}
          onPress={() => setIsSheetOpen(true)}
          className={isCramped ? undefined : 'flex-1'}
        />
        <TextInput
          ref={field.ref}
          aria-label={`${label} time`}
          accessibilityHint={error ?? '24-hour time, such as 19:30'}
          value={timeText}
          onChangeText={text => field.onChange({date, timeText: text})}
          onFocus={() => setIsTimeFocused(true)}
          onBlur={() => {
            setIsTimeFocused(false);
            normalizeTime();
          }}
          inputMode="numeric"
          placeholder="HH:MM"
          placeholderTextColor={colors.secondary}
          className={clsx(
            'min-h-[52px] rounded-lg border px-3.5 py-3 font-regular text-input text-heading',
            error ? 'border-negative' : validBorderClassName,
            !isCramped && 'w-[30%]',
          )}
        />
      </View>
      <BottomSheet
        isOpen={isSheetOpen}
        title={`${label} date`}
        onClose={() => setIsSheetOpen(false)}>
        <Calendar
          minimumDate={minimumDate && minimumDate > today ? minimumDate : today}
          firstDate={date}
          onSelect={selectDate}
        />
      </BottomSheet>
    </Field>
  );
}
