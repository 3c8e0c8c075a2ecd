import {Checkbox} from 'react-native-paper';

import {type ChoiceProps, ChoiceRow, STATIC_INDICATOR_THEME} from './ChoiceRow';

interface CheckboxRowProps extends ChoiceProps {
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({onChange, ...props}: CheckboxRowProps) {
  return (
    <ChoiceRow
      role="checkbox"
      onPress={() => onChange(!props.isChecked)}
      indicator={
        <Checkbox.Android
          status={props.isChecked ? 'checked' : 'unchecked'}
          theme={STATIC_INDICATOR_THEME}
        />
      }
      {...props}
    />
  );
}
