import {type ChoiceProps, ChoiceRow} from './ChoiceRow';
import {Icon} from './Icon';

interface RadioRowProps extends ChoiceProps {
  onPress: () => void;
}

export function RadioRow(props: RadioRowProps) {
  return (
    <ChoiceRow
      role="radio"
      indicator={
        <Icon
          name={props.isChecked ? 'radiobox-marked' : 'radiobox-blank'}
          color={props.isChecked ? 'link' : 'secondary'}
        />
      }
      {...props}
    />
  );
}
