import {useNavigation} from '@react-navigation/native';

import {ListSkeleton} from '@/components/ListSkeleton';
import {MenuRow} from '@/components/MenuRow';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {TwoPaneContent} from '@/components/TwoPaneContent';
import {useProfile, useSession} from '@/session/useSession';

import {AccountRows} from './AccountRows';
import {ContributionRows} from './ContributionRows';
import {MemberCard} from './MemberCard';
import {NeedsSection} from './NeedsSection';
import {VisitorCard} from './VisitorCard';

export function ProfileScreen() {
  const navigation = useNavigation();
  const profile = useProfile();
  const {isRestoring} = useSession();

  return (
    <Screen title="Profile" width="page">
      <TwoPaneContent
        overview={
          <>
            <OfflineBanner className="mx-5 mb-2" />
            {profile && <MemberCard profile={profile} />}
            {!profile && (isRestoring ? <ListSkeleton rowCount={1} /> : <VisitorCard />)}
            <NeedsSection />
          </>
        }>
        {profile && <ContributionRows />}
        <MenuRow
          icon="history"
          label="Recent searches"
          onPress={() => navigation.navigate('RecentSearches')}
        />
        <MenuRow
          icon="information-outline"
          label="Data and credits"
          onPress={() => navigation.navigate('DataCredits')}
        />
        {profile && <AccountRows />}
      </TwoPaneContent>
    </Screen>
  );
}
