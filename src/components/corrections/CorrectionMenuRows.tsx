import {useNavigation} from '@react-navigation/native';

import {MenuRow} from '../MenuRow';
import {useOpenPlaceSuggestion} from './useOpenPlaceSuggestion';

/** Profile's rows. */
export function CorrectionMenuRows() {
  const navigation = useNavigation();
  const openPlaceSuggestion = useOpenPlaceSuggestion();

  return (
    <>
      <MenuRow
        label="My suggestions"
        icon="lightbulb-outline"
        onPress={() => navigation.navigate('MyCorrections')}
      />
      <MenuRow
        label="Suggest a missing place"
        icon="map-marker-plus-outline"
        onPress={() => openPlaceSuggestion()}
      />
    </>
  );
}
