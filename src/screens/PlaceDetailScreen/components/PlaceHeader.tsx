import clsx from 'clsx';
import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {BackButton} from '@/components/BackButton';
import {SaveButton} from '@/components/SaveButton';
import {ShareButton} from '@/components/ShareButton';
import {Text} from '@/components/Text';

interface PlaceHeaderProps {
  place: PlaceDetail;
  isNameVisible: boolean;
}

/** Repeats the name once the heading has scrolled away, without taking screen-reader focus. */
export function PlaceHeader({place, isNameVisible}: PlaceHeaderProps) {
  return (
    <View
      className={clsx(
        'min-h-14 w-full max-w-page flex-row items-center gap-1 self-center border-b px-2.5',
        isNameVisible ? 'border-divider' : 'border-transparent',
      )}>
      <BackButton />
      <View aria-hidden className="flex-1">
        {isNameVisible && (
          <Text variant="action" numberOfLines={1}>
            {place.name}
          </Text>
        )}
      </View>
      <SaveButton targetType="place" targetId={place.id} />
      <ShareButton title={place.name} webUrl={place.webUrl} />
    </View>
  );
}
