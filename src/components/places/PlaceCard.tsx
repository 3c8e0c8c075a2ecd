import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useCriterionLabel} from '@/hooks/useCriteria';
import {useLayout} from '@/hooks/useLayout';

import {Badge} from '../Badge';
import {Icon} from '../Icon';
import {IconText} from '../IconText';
import {Pressable} from '../Pressable';
import {Text} from '../Text';
import {PlaceThumbnail} from './PlaceThumbnail';
import {
  type CardPlace,
  buildNeedLines,
  describePlace,
  formatKindAndPosition,
  getMatchScore,
} from './placeCardContent';

interface PlaceCardProps {
  place: CardPlace;
  onPress: () => void;
  /** One icon button. It is a sibling of the card, so that screen readers reach it. */
  action?: ReactNode;
  /** A badge such as "No longer listed". */
  warning?: string;
  /** For a card that covers the map: less padding, and no thumbnail in a narrow window. */
  isCompact?: boolean;
}

export function PlaceCard({place, onPress, action, warning, isCompact}: PlaceCardProps) {
  const {isNarrow, isCramped} = useLayout();
  const needLines = buildNeedLines(place, useCriterionLabel());
  const score = getMatchScore(place);
  const hasBadges = Boolean(warning || place.certified || score);
  const hasThumbnail = !(isCompact ? isNarrow : isCramped);
  // A card on the map has room for only a few enlarged lines, and the needs matter most.
  const hasKindAndRating = !(isCompact && isCramped);
  const hasActionAtTop = isCramped && Boolean(action);

  return (
    <View>
      <Pressable
        role="button"
        label={describePlace(place, needLines, warning)}
        onPress={onPress}
        className={clsx('flex-row gap-3', isCompact ? 'px-4 py-3' : 'px-5 py-4')}>
        <View className="flex-1 gap-1">
          {hasBadges && (
            <View className={clsx('mb-0.5 flex-row flex-wrap gap-1.5', hasActionAtTop && 'pr-8')}>
              {warning && <Badge label={warning} tone="negative" icon="alert-circle" />}
              {place.certified && <Badge label="Certified" tone="info" icon="check-decagram" />}
              {score && (
                <Badge
                  label={`${score.metCount}/${score.requestedCount} needs met`}
                  tone={score.tone}
                />
              )}
            </View>
          )}
          <Text variant="strong" className={clsx(hasActionAtTop && !hasBadges && 'pr-8')}>
            {place.name}
          </Text>
          {hasKindAndRating && (
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="small" className="shrink">
                {formatKindAndPosition(place)}
              </Text>
              {place.ratingAvg !== null && (
                <View className="flex-row items-center gap-0.5">
                  <Icon name="star" size={16} color="star" />
                  <Text variant="small">{`${place.ratingAvg.toFixed(1)} (${place.ratingCount})`}</Text>
                </View>
              )}
            </View>
          )}
          {needLines.map(line => (
            <IconText key={line.icon} icon={line.icon} color={line.color}>
              {line.text}
            </IconText>
          ))}
        </View>
        {hasThumbnail && (
          <View className={clsx(Boolean(action) && 'pb-7')}>
            <PlaceThumbnail place={place} />
          </View>
        )}
      </Pressable>
      {action && (
        <View className={clsx('absolute right-2', isCramped ? 'top-3' : 'top-[88px]')}>
          {action}
        </View>
      )}
    </View>
  );
}
