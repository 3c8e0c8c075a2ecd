import {View} from 'react-native';

export function SectionBand() {
  return <View className="h-2 bg-muted" />;
}
