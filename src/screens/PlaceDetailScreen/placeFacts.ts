import type {PlaceFact} from '@/api/generated';
import {formatCount} from '@/utils/format';
import {formatShortDate} from '@/utils/wallTime';

/** Reviewers per criterion id. */
export type ExperiencedCounts = Partial<Record<string, number>>;

/** An unknown value with a note, such as "Key needed", says something that must not be folded away. */
export function hasInformation(fact: PlaceFact, experiencedCounts: ExperiencedCounts): boolean {
  return (
    fact.value !== 'unknown' || Boolean(fact.note) || Boolean(experiencedCounts[fact.criterionId])
  );
}

/** Says "checked" only of a survey date: the date of an import proves nothing about the place. */
export function formatSource({sourceLabel, checkedAt, recordedAt}: PlaceFact): string | null {
  if (sourceLabel && checkedAt) {
    return `${sourceLabel} · checked ${formatShortDate(checkedAt)}`;
  }
  if (sourceLabel && recordedAt) {
    return `${sourceLabel} · undated, added ${formatShortDate(recordedAt)}`;
  }
  return sourceLabel;
}

export function formatExperience(reviewerCount: number | undefined): string | null {
  return reviewerCount ? `${formatCount(reviewerCount, 'reviewer')} experienced this` : null;
}
