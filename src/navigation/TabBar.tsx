import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';

import {Icon, type IconName} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {useLayout} from '@/hooks/useLayout';

import type {TabParams} from './routes';

const TAB_ICONS: Record<keyof TabParams, {selected: IconName; unselected: IconName}> = {
  Home: {selected: 'home', unselected: 'home-outline'},
  Events: {selected: 'calendar-month', unselected: 'calendar-blank-outline'},
  News: {selected: 'newspaper-variant', unselected: 'newspaper-variant-outline'},
  Saved: {selected: 'bookmark', unselected: 'bookmark-outline'},
  Profile: {selected: 'account', unselected: 'account-outline'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {isCramped} = useLayout();

  function selectTab({key, name}: {key: string; name: string}) {
    const event = navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      className="items-center border-t border-divider bg-background"
      style={{paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right}}>
      <View role="tablist" className="w-full max-w-reading flex-row">
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icons = TAB_ICONS[route.name as keyof TabParams];
          const color = isSelected ? 'link' : 'secondary';
          return (
            <Pressable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              onPress={() => selectTab(route)}
              className={`min-h-[60px] items-center justify-center gap-0.5 py-1.5 ${isCramped ? 'grow' : 'flex-1'}`}>
              <Icon name={isSelected ? icons.selected : icons.unselected} size={26} color={color} />
              {/* Five enlarged labels do not fit; a long press on iOS still shows each one. */}
              {(isSelected || !isCramped) && (
                <Text variant="caption" color={color}>
                  {route.name}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
