import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import type {ColorName} from '@/theme/tokens';
import type {Tone} from '@/theme/tones';
import {CATEGORIES} from '@/utils/categories';
import {formatCount, formatDistance, formatSpokenDistance} from '@/utils/format';

import type {IconName} from '../Icon';

/** A search result, or a place without a distance or a match, such as a saved one. */
export type CardPlace = Pick<PlaceSummary, keyof PlaceSummary & keyof PlaceDetail> &
  Partial<PlaceSummary>;

export interface MatchScore {
  metCount: number;
  requestedCount: number;
  tone: Tone;
}

export interface NeedLine {
  icon: IconName;
  color: ColorName;
  text: string;
}

export function getMatchScore(place: CardPlace): MatchScore | null {
  const {metCriteriaIds = [], unmetCriteriaIds = [], unknownCriteriaIds = []} = place;
  const metCount = metCriteriaIds.length;
  const requestedCount = metCount + unmetCriteriaIds.length + unknownCriteriaIds.length;
  if (requestedCount === 0) {
    return null;
  }
  if (metCount > 0) {
    return {metCount, requestedCount, tone: metCount === requestedCount ? 'positive' : 'warning'};
  }
  return {metCount, requestedCount, tone: unmetCriteriaIds.length > 0 ? 'negative' : 'neutral'};
}

const LINE_STYLES = {
  No: {icon: 'close-circle', color: 'negative'},
  Unknown: {icon: 'help-circle-outline', color: 'secondary'},
  Yes: {icon: 'check', color: 'positive'},
} as const;

/** Names the requested needs that are not met; without any, what the place lacks and has. */
export function buildNeedLines(place: CardPlace, getLabel: (id: string) => string): NeedLine[] {
  function buildLines(answer: keyof typeof LINE_STYLES, criteriaIds: string[] = []): NeedLine[] {
    const labels = criteriaIds.map(id => getLabel(id).toLowerCase()).join(', ');
    return labels ? [{...LINE_STYLES[answer], text: `${answer}: ${labels}`}] : [];
  }

  const score = getMatchScore(place);
  if (score?.tone === 'positive') {
    return [{icon: 'check-circle', color: 'positive', text: 'Meets all your needs'}];
  }
  if (score) {
    return [
      ...buildLines('No', place.unmetCriteriaIds),
      ...buildLines('Unknown', place.unknownCriteriaIds),
    ];
  }
  const lines = [
    ...buildLines('No', place.barrierCriteriaIds),
    ...buildLines('Yes', place.highlightCriteriaIds),
  ];
  return lines.length === 0 && place.highlightCriteriaIds
    ? [{...LINE_STYLES.Unknown, text: 'No access features confirmed'}]
    : lines;
}

export function getKind(place: CardPlace): string {
  return place.subcategory ?? CATEGORIES[place.category].label;
}

export function getLocality(place: CardPlace): string | null {
  return place.city ?? (place.nearCity && `Near ${place.nearCity}`);
}

export function formatKindAndPosition(place: CardPlace): string {
  const {distanceMeters} = place;
  const position =
    distanceMeters === undefined ? getLocality(place) : formatDistance(distanceMeters);
  return [getKind(place), position].filter(Boolean).join(' · ');
}

/** The whole card as one utterance for screen readers. */
export function describePlace(place: CardPlace, needLines: NeedLine[], warning?: string): string {
  const {distanceMeters, ratingAvg, ratingCount} = place;
  const score = getMatchScore(place);
  return [
    place.name,
    warning,
    getKind(place),
    distanceMeters === undefined
      ? getLocality(place)
      : `${formatSpokenDistance(distanceMeters)} away`,
    score && `${score.metCount} of ${formatCount(score.requestedCount, 'need')} met`,
    ...needLines.map(line => line.text),
    place.certified ? 'Certified' : 'Not certified',
    ratingAvg === null
      ? 'No reviews yet'
      : `Rated ${ratingAvg.toFixed(1)} out of 5 from ${formatCount(ratingCount, 'review')}`,
  ]
    .filter(Boolean)
    .join(', ');
}
