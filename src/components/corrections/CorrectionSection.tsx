import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {useRequireMember} from '@/session/useRequireMember';

import {MenuRow} from '../MenuRow';
import {Text} from '../Text';
import {useOpenCorrection} from './useOpenCorrection';

interface CorrectionSectionProps {
  placeId: string;
  placeName: string;
}

/** The ways to correct a listed place. Spans the screen's width. */
export function CorrectionSection({placeId, placeName}: CorrectionSectionProps) {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const openCorrection = useOpenCorrection(placeId);

  return (
    <View className="pb-3 pt-6">
      <Text variant="title" className="px-5 pb-2">
        Is something wrong or missing?
      </Text>
      <MenuRow
        label="Suggest a correction"
        description="Tell us what you found about any need"
        icon="pencil-outline"
        onPress={openCorrection}
      />
      <MenuRow
        label="Report this place closed"
        description="It has shut for good or moved away"
        icon="store-off-outline"
        onPress={() =>
          requireMember(() => navigation.navigate('ReportClosure', {placeId, placeName}))
        }
      />
    </View>
  );
}
