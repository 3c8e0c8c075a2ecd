import {useState} from 'react';
import {View} from 'react-native';

import type {PlaceDetail} from '@/api/generated';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {getToday} from '@/utils/wallTime';

import {useCurrentOpeningStatus} from '../useCurrentOpeningStatus';
import {InfoRow} from './InfoRow';
import {OpeningWeek} from './OpeningWeek';

const STATES = {
  open: {label: 'Open', color: 'positive'},
  closed: {label: 'Closed', color: 'negative'},
} as const;

interface OpeningHoursProps {
  place: PlaceDetail;
  isInitiallyExpanded?: boolean;
}

export function OpeningHours({place, isInitiallyExpanded = false}: OpeningHoursProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const status = useCurrentOpeningStatus(place);
  const week = place.schedule?.week ?? [];

  // No day is left when the hours could not be parsed, or the page was cached over a week ago.
  if (!week.some(day => day.date >= getToday())) {
    return (
      <InfoRow icon="clock-outline">
        <Text color={place.openingHours ? 'body' : 'secondary'}>
          {place.openingHours || 'Opening hours unknown'}
        </Text>
      </InfoRow>
    );
  }

  const state = status && STATES[status.state];
  const detail = status?.detail ? ` ${status.detail}` : '';
  return (
    <View>
      <Pressable
        role="button"
        label={state ? `${state.label}${detail}, opening hours` : 'Opening hours'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="justify-center">
        <InfoRow icon="clock-outline">
          <View className="flex-row items-center gap-1.5">
            <Text className="shrink">
              {state ? (
                <Text variant="action" color={state.color}>
                  {state.label}
                </Text>
              ) : (
                'Opening hours'
              )}
              {detail}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} />
          </View>
        </InfoRow>
      </Pressable>
      {isExpanded && <OpeningWeek week={week} />}
    </View>
  );
}
