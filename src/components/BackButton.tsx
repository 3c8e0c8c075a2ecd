import {useNavigation} from '@react-navigation/native';

import {IconButton} from './IconButton';

export function BackButton({isModal = false}: {isModal?: boolean}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? 'close' : 'arrow-left'}
      label={isModal ? 'Close' : 'Back'}
      onPress={() => navigation.goBack()}
    />
  );
}
