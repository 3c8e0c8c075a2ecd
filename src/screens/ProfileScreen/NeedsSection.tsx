import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {filtersAtom} from '@/atoms/filtersAtom';
import {Button} from '@/components/Button';
import {IconText} from '@/components/IconText';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import {NeedTags} from '@/components/needs/NeedTags';
import {getProfileFilters} from '@/session/profileFilters';
import {useProfile} from '@/session/useSession';
import {formatDistance} from '@/utils/format';

export function NeedsSection() {
  const navigation = useNavigation();
  const profile = useProfile();
  const filters = useAtomValue(filtersAtom);
  const {criteriaIds, radiusKm, certifiedOnly} = profile ? getProfileFilters(profile) : filters;
  const hasNeeds = criteriaIds.length > 0;
  const editNeeds = () => navigation.navigate('EditNeeds');
  const editAction = {label: 'Edit', accessibleLabel: 'Edit my needs', onPress: editNeeds};

  return (
    <View className="gap-3 px-5 pb-6 pt-3">
      <View className="gap-1">
        <SectionHeader title="My needs" action={hasNeeds ? editAction : undefined} />
        {hasNeeds ? (
          <NeedTags criteriaIds={criteriaIds} />
        ) : (
          <Text color="secondary">
            Tell us what you need, visible or not, and see which places have it.
          </Text>
        )}
      </View>
      <View className="gap-1.5">
        <IconText icon="map-marker-radius-outline">
          {`Searches within ${formatDistance(radiusKm * 1000)}${certifiedOnly ? ' · certified only' : ''}`}
        </IconText>
        {hasNeeds && (
          <IconText icon={profile ? 'lock-outline' : 'timer-sand'}>
            {profile ? 'Only you can see your needs' : 'Kept until you close Waywell'}
          </IconText>
        )}
      </View>
      {!hasNeeds && <Button label="Set my needs" variant="outlined" onPress={editNeeds} />}
    </View>
  );
}
