import {RadioButton} from 'react-native-paper';

import {type ChoiceProps, ChoiceRow, STATIC_INDICATOR_THEME} from './ChoiceRow';

interface RadioRowProps extends ChoiceProps {
  onPress: () => void;
}

export function RadioRow(props: RadioRowProps) {
  return (
    <ChoiceRow
      role="radio"
      indicator={
        <RadioButton.Android
          value={props.label}
          status={props.isChecked ? 'checked' : 'unchecked'}
          theme={STATIC_INDICATOR_THEME}
        />
      }
      {...props}
    />
  );
}
