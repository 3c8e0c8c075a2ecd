import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '../Text';

interface FormSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({title, hint, children}: FormSectionProps) {
  return (
    <View className="gap-5 px-5 pb-6 pt-4">
      <View className="gap-1">
        <Text variant="title">{title}</Text>
        {hint && <Text variant="small">{hint}</Text>}
      </View>
      {children}
    </View>
  );
}
