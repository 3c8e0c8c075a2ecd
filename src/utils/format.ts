const NO_BREAK_SPACE = '\u00a0';

export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(Math.round(meters / 10), 1) * 10;
  if (roundedMeters < 1000) {
    return `${roundedMeters}${NO_BREAK_SPACE}m`;
  }
  const kilometers = meters / 1000;
  return `${Number(kilometers.toFixed(kilometers < 10 ? 1 : 0))}${NO_BREAK_SPACE}km`;
}

/** Screen readers pronounce "350 m" as minutes or as a letter. */
export function formatSpokenDistance(meters: number): string {
  const [amount, unit] = formatDistance(meters).split(NO_BREAK_SPACE);
  return formatCount(Number(amount), unit === 'km' ? 'kilometre' : 'metre');
}

/** For nouns whose plural adds "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}
