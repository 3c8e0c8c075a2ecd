import {ScreenTitle} from '@/components/ScreenTitle';
import {ScrollContent} from '@/components/ScrollContent';
import {useIsOnline} from '@/hooks/useIsOnline';
import {CityPrompt} from '@/modals/CityPrompt';

import {RecentSearchesButton} from './RecentSearchesButton';

export function MissingLocation() {
  const isOnline = useIsOnline();
  return (
    <ScrollContent className="gap-3 px-5 pt-6">
      <ScreenTitle>Where are you looking?</ScreenTitle>
      <CityPrompt />
      {!isOnline && <RecentSearchesButton />}
    </ScrollContent>
  );
}
