import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Illustration} from '@/components/Illustration';
import {Text} from '@/components/Text';
import {useLayout} from '@/hooks/useLayout';

export function VisitorCard() {
  const navigation = useNavigation();
  const {isCramped} = useLayout();

  return (
    <View className="mx-5 my-2 gap-4 rounded-2xl bg-info-tint p-5">
      <View className="flex-row items-center gap-4">
        <View className="flex-1 gap-1">
          <Text variant="title">Make Waywell yours</Text>
          <Text variant="small" color="body">
            Keep your needs, save places for when you have no signal, and write reviews.
          </Text>
        </View>
        {!isCramped && <Illustration name="guideDog" size={76} />}
      </View>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </View>
  );
}
