import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {useIsOnline} from '@/hooks/useIsOnline';
import {CityPrompt} from '@/modals/CityPrompt';

import {RecentSearchesButton} from './RecentSearchesButton';

/** Replaces the whole screen, whose search field and filters do nothing without an origin. */
export function MissingLocation() {
  const isOnline = useIsOnline();
  return (
    <Screen title="Where are you looking?">
      <ScrollContent className="gap-3 px-5">
        <CityPrompt />
        {!isOnline && <RecentSearchesButton />}
      </ScrollContent>
    </Screen>
  );
}
