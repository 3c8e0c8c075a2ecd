import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import type {Category} from '@/api/generated';
import {Chip} from '@/components/Chip';
import {RADIUS_OPTIONS} from '@/components/needs/RadiusPicker';
import {CATEGORY_ICONS} from '@/components/places/categoryIcons';
import {FiltersSheet} from '@/modals/FiltersSheet';
import {CATEGORIES, CATEGORY_OPTIONS} from '@/utils/categories';
import {formatNeedsLabels} from '@/utils/needsLabel';

import type {PlaceSearchState} from '../usePlaceSearch';
import {OptionSheet} from './OptionSheet';

const ANY_CATEGORY = {value: null, label: 'All categories', icon: 'view-grid-outline'} as const;

const SHEET_CATEGORY_OPTIONS = [
  ANY_CATEGORY,
  ...CATEGORY_OPTIONS.map(option => ({...option, icon: CATEGORY_ICONS[option.value]})),
];

export function FilterChips({search}: {search: PlaceSearchState}) {
  const {filters, category, area} = search;
  const [openSheet, setOpenSheet] = useState<'filters' | 'radius' | 'category' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const radiusLabel = area?.radiusKm ? 'Map area' : `${filters.radiusKm} km`;
  const categoryLabel = category ? CATEGORIES[category].label : ANY_CATEGORY.label;

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-5 py-2.5">
          <Chip
            {...formatNeedsLabels(filters.criteriaIds.length)}
            icon="tune-variant"
            isSelected={filters.criteriaIds.length > 0}
            onPress={() => setOpenSheet('filters')}
          />
          <Chip
            label={radiusLabel}
            accessibleLabel={`Distance: ${radiusLabel}`}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('radius')}
          />
          <Chip
            label={category ? categoryLabel : 'Category'}
            accessibleLabel={`Category: ${categoryLabel}`}
            trailingIcon="chevron-down"
            isSelected={category !== null}
            onPress={() => setOpenSheet('category')}
          />
          <Chip
            role="checkbox"
            label="Certified only"
            isSelected={filters.certifiedOnly}
            onPress={() => search.setFilters({...filters, certifiedOnly: !filters.certifiedOnly})}
          />
        </View>
      </ScrollView>
      <FiltersSheet isOpen={openSheet === 'filters'} onClose={closeSheet} />
      <OptionSheet
        isOpen={openSheet === 'radius'}
        title="Distance"
        options={RADIUS_OPTIONS}
        value={area?.radiusKm ? undefined : filters.radiusKm}
        onChange={search.setRadius}
        onClose={closeSheet}
      />
      <OptionSheet<Category | null>
        isOpen={openSheet === 'category'}
        title="Category"
        options={SHEET_CATEGORY_OPTIONS}
        value={category}
        onChange={search.setCategory}
        onClose={closeSheet}
      />
    </>
  );
}
