import {useNavigation} from '@react-navigation/native';

import {MenuRow} from '@/components/MenuRow';
import {SectionBand} from '@/components/SectionBand';
import {CorrectionMenuRows} from '@/components/corrections/CorrectionMenuRows';
import {ModerationMenuRow} from '@/components/moderation/ModerationMenuRow';

export function ContributionRows() {
  const navigation = useNavigation();
  return (
    <>
      <ModerationMenuRow />
      <MenuRow
        icon="star-outline"
        label="My reviews"
        onPress={() => navigation.navigate('MyReviews')}
      />
      <MenuRow
        icon="calendar-edit"
        label="My proposed events"
        onPress={() => navigation.navigate('MyEvents')}
      />
      <CorrectionMenuRows />
      <SectionBand />
    </>
  );
}
