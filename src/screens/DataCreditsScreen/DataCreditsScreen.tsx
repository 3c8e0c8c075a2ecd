import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {Text} from '@/components/Text';
import {useLinks} from '@/hooks/useLinks';

import {CREDIT_GROUPS} from './credits';

export function DataCreditsScreen() {
  const {openUrl} = useLinks();

  return (
    <Screen title="Data and credits">
      <ScrollContent className="gap-7 px-5 pt-1">
        <Text>
          Facts about places come from open data, councils and charities, our moderators and members
          like you. Each fact shows its source and date.
        </Text>
        {CREDIT_GROUPS.map(({title, credits}) => (
          <View key={title}>
            <Text variant="heading">{title}</Text>
            {credits.map(({name, description, url}) => (
              <Pressable
                key={name}
                role="link"
                label={`${name}, ${description}`}
                onPress={() => openUrl(url)}
                className="flex-row items-center gap-3 border-b border-divider py-3">
                <View className="flex-1">
                  <Text variant="label">{name}</Text>
                  <Text variant="small">{description}</Text>
                </View>
                <Icon name="open-in-new" size={20} color="secondary" />
              </Pressable>
            ))}
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}
