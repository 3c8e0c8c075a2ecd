import clsx from 'clsx';
import {View} from 'react-native';

import {BackButton} from '@/components/BackButton';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {SearchField} from '@/components/SearchField';
import {Text} from '@/components/Text';
import {useLayout} from '@/hooks/useLayout';

import type {PlaceSearchState} from '../usePlaceSearch';
import {FilterChips} from './FilterChips';

interface ResultsHeaderProps {
  search: PlaceSearchState;
  shouldFocusSearch?: boolean;
  isMapChosen: boolean;
  /** Undefined where there is nothing to switch. */
  onToggleMap?: () => void;
}

export function ResultsHeader({
  search,
  shouldFocusSearch,
  isMapChosen,
  onToggleMap,
}: ResultsHeaderProps) {
  const {isWide} = useLayout();
  return (
    <View className={clsx('border-b border-divider', isWide && 'flex-row items-center')}>
      <View
        className={clsx(
          'flex-row items-center gap-1.5 pl-2.5',
          isWide ? 'w-[46%] max-w-[460px]' : 'pt-1.5',
          !isWide && (onToggleMap ? 'pr-2.5' : 'pr-5'),
        )}>
        <BackButton />
        <SearchField
          label="Search places"
          placeholder="Search places"
          autoFocus={shouldFocusSearch}
          value={search.text}
          onChangeText={search.setText}
          className="flex-1"
        />
        {onToggleMap && (
          <Pressable
            role="button"
            label={isMapChosen ? 'Show list' : 'Show map'}
            onPress={onToggleMap}
            className="items-center justify-center">
            <Icon name={isMapChosen ? 'format-list-bulleted' : 'map-outline'} />
            <Text variant="caption" color="heading">
              {isMapChosen ? 'List' : 'Map'}
            </Text>
          </Pressable>
        )}
      </View>
      <View className={clsx(isWide && 'flex-1')}>
        <FilterChips search={search} />
      </View>
    </View>
  );
}
