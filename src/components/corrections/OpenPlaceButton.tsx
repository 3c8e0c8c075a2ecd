import {useNavigation} from '@react-navigation/native';

import {Button} from '../Button';

export function OpenPlaceButton({placeId, placeName}: {placeId: string; placeName: string}) {
  const navigation = useNavigation();
  return (
    <Button
      label="Open place"
      accessibleLabel={`Open place: ${placeName}`}
      variant="text"
      size="compact"
      className="-my-2 -ml-2 self-start"
      onPress={() => navigation.navigate('PlaceDetail', {placeId})}
    />
  );
}
