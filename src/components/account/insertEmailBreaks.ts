/** Adds a zero-width space before "@" and ".", so that a long `email` does not wrap mid-word. */
export function insertEmailBreaks(email: string): string {
  return email.replace(/[@.]/g, '\u200B$&');
}
