import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useLayout} from '@/hooks/useLayout';

import {Text} from '../Text';
import {FieldError} from './FieldError';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Displayed at the right, under the control. */
  counter?: string;
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({label, hint, error, counter, children}: FieldProps) {
  const {isCramped} = useLayout();
  return (
    <View className="gap-2">
      <View>
        <Text variant="label">{label}</Text>
        {hint && <Text variant="small">{hint}</Text>}
      </View>
      {children}
      {Boolean(error || counter) && (
        <View className={clsx(isCramped ? 'gap-1' : 'flex-row gap-3')}>
          <View className={clsx(!isCramped && 'flex-1')}>
            <FieldError message={error} />
          </View>
          {counter && (
            <Text variant="small" className="text-right">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
