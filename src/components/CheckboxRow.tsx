import {View} from 'react-native';
import {Checkbox} from 'react-native-paper';

import {useIconScale} from '@/hooks/useIconScale';

import {type ChoiceProps, ChoiceRow} from './ChoiceRow';

/** The row takes the press, so the checkbox needs no press animation of its own. */
const STATIC_INDICATOR_THEME = {animation: {scale: 0}};

interface CheckboxRowProps extends ChoiceProps {
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({onChange, ...props}: CheckboxRowProps) {
  const iconScale = useIconScale();
  return (
    <ChoiceRow
      role="checkbox"
      onPress={() => onChange(!props.isChecked)}
      indicator={
        <View style={{transform: [{scale: iconScale}]}}>
          <Checkbox.Android
            status={props.isChecked ? 'checked' : 'unchecked'}
            theme={STATIC_INDICATOR_THEME}
          />
        </View>
      }
      {...props}
    />
  );
}
