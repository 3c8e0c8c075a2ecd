import {buildLengthRule} from '@/utils/buildLengthRule';

import {TextField} from '../form/TextField';

const MAX_NOTE_LENGTH = 500;

interface NoteFieldProps {
  label: string;
  hint: string;
  placeholder: string;
  isRequired?: boolean;
}

/** The `note` of the surrounding form. */
export function NoteField({label, isRequired, ...props}: NoteFieldProps) {
  return (
    <TextField
      name="note"
      rules={buildLengthRule(isRequired ? 1 : 0, MAX_NOTE_LENGTH, 'Say what you found.')}
      label={isRequired ? label : `${label} (optional)`}
      characterLimit={MAX_NOTE_LENGTH}
      multiline
      {...props}
    />
  );
}
