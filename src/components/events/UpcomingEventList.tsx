import {useInfiniteQuery} from '@tanstack/react-query';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {createEventListQuery} from '@/api/eventQueries';
import type {Coordinates} from '@/device';
import {useLayout} from '@/hooks/useLayout';

import {ListSkeleton} from '../ListSkeleton';
import {Notice} from '../Notice';
import {SectionErrorNotice} from '../SectionErrorNotice';
import {EventCard} from './EventCard';
import {useOpenProposalForm} from './useOpenProposalForm';

const EVENT_COUNT = 4;

export function UpcomingEventList({origin: {lat, lon}}: {origin: Coordinates}) {
  const {isWide} = useLayout();
  const openProposalForm = useOpenProposalForm();
  const query = useInfiniteQuery(
    createEventListQuery(useApiClient(), {lat, lon, limit: EVENT_COUNT}),
  );
  const events = query.data?.pages[0]?.items;

  if (!events) {
    return query.isError ? (
      <SectionErrorNotice message="Events didn’t load." onRetry={query.refetch} />
    ) : (
      <ListSkeleton label="Loading events" rowCount={2} />
    );
  }
  if (events.length === 0) {
    return (
      <Notice
        icon="calendar-blank-outline"
        message="No events within 30 km yet. Do you know of one?"
        action={{label: 'Propose an event', onPress: () => openProposalForm()}}
        className="mx-5"
      />
    );
  }
  return (
    <View className="flex-row flex-wrap">
      {events.map(event => (
        <View key={event.id} className={isWide ? 'w-1/2' : 'w-full'}>
          <EventCard event={event} isCompact />
        </View>
      ))}
    </View>
  );
}
