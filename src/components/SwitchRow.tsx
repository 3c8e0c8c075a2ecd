import clsx from 'clsx';
import {View} from 'react-native';

import {type ChoiceProps, ChoiceRow} from './ChoiceRow';
import {Icon} from './Icon';

interface SwitchRowProps extends ChoiceProps {
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({onChange, ...props}: SwitchRowProps) {
  return (
    <ChoiceRow
      role="switch"
      onPress={() => onChange(!props.isChecked)}
      indicator={
        <View
          className={clsx(
            'w-[52px] rounded-full p-[3px]',
            props.isChecked ? 'items-end bg-primary' : 'items-start bg-outline',
          )}>
          <View
            className={clsx(
              'size-[26px] items-center justify-center rounded-full',
              props.isChecked ? 'bg-on-primary' : 'bg-raised',
            )}>
            {props.isChecked && <Icon name="check" size={18} color="primary" />}
          </View>
        </View>
      }
      {...props}
    />
  );
}
