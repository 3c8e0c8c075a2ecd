import {useInfiniteQuery} from '@tanstack/react-query';
import {type ReactNode, useMemo} from 'react';

import {useApiClient} from '@/api/apiClient';
import {createEventListQuery} from '@/api/eventQueries';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {OfflineBanner} from '@/components/OfflineBanner';
import {PagedList} from '@/components/PagedList';
import {Text} from '@/components/Text';
import {EventCard} from '@/components/events/EventCard';
import {useOpenProposalForm} from '@/components/events/useOpenProposalForm';
import type {Coordinates} from '@/device';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsOnline} from '@/hooks/useIsOnline';
import {formatCount} from '@/utils/format';
import {getToday} from '@/utils/wallTime';

import {type RangeChoice, resolveRange} from './dateRanges';
import {findGroupHeadings} from './findGroupHeadings';

interface EventListProps {
  origin: Coordinates;
  range: RangeChoice;
  onChangeRange: (range: RangeChoice) => void;
  onChooseCity: () => void;
  header: ReactNode;
}

export function EventList({
  origin: {lat, lon},
  range,
  onChangeRange,
  onChooseCity,
  header,
}: EventListProps) {
  const isOnline = useIsOnline();
  const openProposalForm = useOpenProposalForm();
  const query = useInfiniteQuery(
    createEventListQuery(useApiClient(), {lat, lon, ...resolveRange(range, getToday())}),
  );
  const events = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  const headings = useMemo(() => findGroupHeadings(events ?? []), [events]);
  useAnnouncement(
    events && `${query.hasNextPage ? 'More than ' : ''}${formatCount(events.length, 'event')}`,
  );
  const emptyStateProps =
    range === 'year'
      ? {
          title: 'No events here yet',
          message: 'Try another city, or tell everyone about an event you know.',
          action: {label: 'Choose another city', onPress: onChooseCity},
        }
      : {
          title: 'No events on these dates',
          message: 'Try other dates, or tell everyone about an event you know.',
          action: {label: 'Show the next 12 months', onPress: () => onChangeRange('year')},
        };

  return (
    <PagedList
      query={query}
      ListHeaderComponent={
        <>
          {header}
          {events && (
            <OfflineBanner
              fetchedAt={query.dataUpdatedAt}
              isStale={query.isRefetchError}
              onRetry={query.refetch}
              className="mx-5 mt-2"
            />
          )}
        </>
      }
      renderItem={({item}) => (
        <>
          {headings.has(item.id) && (
            <Text variant="title" className="px-5 pt-4">
              {headings.get(item.id)}
            </Text>
          )}
          <EventCard event={item} />
        </>
      )}
      errorTitle="Events didn’t load"
      emptyState={
        <EmptyState illustration="calendar" {...emptyStateProps}>
          <Button
            label="Propose an event"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => openProposalForm()}
          />
        </EmptyState>
      }
    />
  );
}
