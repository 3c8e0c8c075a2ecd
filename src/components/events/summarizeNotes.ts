const MAX_SUMMARY_LENGTH = 90;

/**
 * An event's accessibility notes for its card, cut at a word boundary. A no-break space follows each
 * negation, so that neither a cut nor a line break turns "no toilet" into "toilet".
 */
export function summarizeNotes(notes: string): string {
  const text = notes.replace(/\s+/g, ' ').replace(/\b(no|not|without) /gi, '$1\u00a0');
  if (text.length <= MAX_SUMMARY_LENGTH) {
    return text;
  }
  const excerpt = text.slice(0, MAX_SUMMARY_LENGTH).replace(/[,.;:]? [^ ]*$/, '');
  return `${excerpt}… Open to read the rest`;
}
