/** A react-hook-form rule that counts as the server does: code points, without outer spaces. */
export function createLengthRule(minimum: number, maximum: number, message: string) {
  return {
    validate: (text: string) => {
      const {length} = [...text.trim()];
      return (length >= minimum && length <= maximum) || message;
    },
  };
}
