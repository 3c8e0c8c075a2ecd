/** A react-hook-form rule that counts as the server does: code points, after trimming. */
export function buildLengthRule(minimum: number, maximum: number, tooShortMessage: string) {
  return {
    validate(text: string): string | true {
      const length = [...text.trim()].length;
      if (length > maximum) {
        return `Use up to ${maximum.toLocaleString('en-GB')} characters.`;
      }
      return length >= minimum || tooShortMessage;
    },
  };
}
