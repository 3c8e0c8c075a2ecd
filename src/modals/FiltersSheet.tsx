import {useAtom} from 'jotai';
import {useState} from 'react';
import {View} from 'react-native';

import {DEFAULT_FILTERS, type SearchFilters, filtersAtom} from '@/atoms/filtersAtom';
import {Button} from '@/components/Button';
import {SwitchRow} from '@/components/SwitchRow';
import {Text} from '@/components/Text';
import {NeedsChecklist} from '@/components/needs/NeedsChecklist';
import {RadiusPicker} from '@/components/needs/RadiusPicker';

import {BottomSheet} from './BottomSheet';
import {ProfileSwitch} from './ProfileSwitch';

interface FiltersSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onApplied?: () => void;
}

export function FiltersSheet({isOpen, onClose, onApplied}: FiltersSheetProps) {
  const [filters, setFilters] = useAtom(filtersAtom);
  const [changes, setChanges] = useState<Partial<SearchFilters>>({});
  const draft = {...filters, ...changes};
  const updateDraft = (update: Partial<SearchFilters>) => setChanges({...changes, ...update});

  function closeSheet() {
    setChanges({});
    onClose();
  }

  function applyDraft() {
    setFilters(draft);
    closeSheet();
    onApplied?.();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title="Filters"
      onClose={closeSheet}
      isTall
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Reset"
            variant="secondary"
            className="grow"
            onPress={() => updateDraft(DEFAULT_FILTERS)}
          />
          <Button label="Apply" className="grow-[3]" onPress={applyDraft} />
        </View>
      }>
      <ProfileSwitch filters={draft} onChange={updateDraft} />
      <SwitchRow
        label="Certified only"
        isChecked={draft.certifiedOnly}
        onChange={certifiedOnly => updateDraft({certifiedOnly})}
      />
      <SwitchRow
        label="Only places that meet all my needs"
        isChecked={draft.matchAll}
        onChange={matchAll => updateDraft({matchAll})}
      />
      <View className="gap-3 pb-6 pt-4">
        <Text variant="strong" role="heading">
          Distance
        </Text>
        <RadiusPicker value={draft.radiusKm} onChange={radiusKm => updateDraft({radiusKm})} />
      </View>
      <NeedsChecklist
        selectedIds={draft.criteriaIds}
        onChange={criteriaIds => updateDraft({criteriaIds})}
      />
    </BottomSheet>
  );
}
