import {useQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createEventDetailQuery} from '@/api/eventQueries';
import {DetailPlaceholder, isNotFoundError} from '@/components/DetailPlaceholder';
import {OfflineBanner} from '@/components/OfflineBanner';
import {SaveButton} from '@/components/SaveButton';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SectionBand} from '@/components/SectionBand';
import {ShareButton} from '@/components/ShareButton';
import {TwoPaneContent} from '@/components/TwoPaneContent';
import {ReviewsSection} from '@/components/reviews/ReviewsSection';
import {useLayout} from '@/hooks/useLayout';
import type {RootScreenProps} from '@/navigation/routes';
import {useSavedDetail} from '@/offline/useSavedDetail';

import {EventActions} from './EventActions';
import {EventDescription} from './EventDescription';
import {EventOverview} from './EventOverview';

export function EventDetailScreen({route}: RootScreenProps<'EventDetail'>) {
  const {eventId} = route.params;
  const {isWide, isCramped} = useLayout();
  const query = useQuery({
    ...createEventDetailQuery(useApiClient(), eventId),
    ...useSavedDetail('event', eventId),
  });
  // An event that was taken down must not live on in the cache.
  const event = isNotFoundError(query.error) ? undefined : query.data;

  if (!event) {
    return (
      <Screen>
        <ScrollContent>
          <DetailPlaceholder query={query} noun="event" />
        </ScrollContent>
      </Screen>
    );
  }

  const target = {targetType: 'event', targetId: eventId} as const;
  const isPublic = event.status === 'approved';
  const actions = isPublic && <EventActions event={event} />;
  // Large text would make a fixed bar cover a third of the screen.
  const hasBottomBar = !isWide && !isCramped;
  return (
    <Screen
      width="page"
      footer={hasBottomBar && actions}
      actions={
        isPublic && (
          <>
            <SaveButton {...target} />
            <ShareButton title={event.title} webUrl={event.webUrl} />
          </>
        )
      }>
      <TwoPaneContent
        overview={
          <>
            <OfflineBanner
              fetchedAt={query.dataUpdatedAt}
              isStale={query.isError}
              onRetry={query.refetch}
              className="mx-5 mb-3"
            />
            <EventOverview event={event} actions={!hasBottomBar && actions} />
          </>
        }>
        <EventDescription event={event} />
        {isPublic && (
          <>
            <SectionBand />
            <ReviewsSection {...target} targetName={event.title} />
          </>
        )}
      </TwoPaneContent>
    </Screen>
  );
}
