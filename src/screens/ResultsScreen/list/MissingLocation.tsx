import {ScreenTitle} from '@/components/ScreenTitle';
import {ScrollContent} from '@/components/ScrollContent';
import {CityPrompt} from '@/modals/CityPrompt';

export function MissingLocation() {
  return (
    <ScrollContent className="gap-3 px-5 pt-6">
      <ScreenTitle>Where are you looking?</ScreenTitle>
      <CityPrompt />
    </ScrollContent>
  );
}
