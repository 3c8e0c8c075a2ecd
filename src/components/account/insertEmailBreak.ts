/** Adds a zero-width space before "@", so that a long `email` wraps there and not within a word. */
export function insertEmailBreak(email: string): string {
  return email.replace('@', '\u200B@');
}
