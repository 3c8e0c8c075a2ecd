import {useAtom} from 'jotai';

import {filtersAtom} from '@/atoms/filtersAtom';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {NeedsChecklist} from '@/components/needs/NeedsChecklist';
import {BottomSheet} from '@/modals/BottomSheet';

interface NeedsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDone: () => void;
}

export function NeedsSheet({isOpen, onClose, onDone}: NeedsSheetProps) {
  const [filters, setFilters] = useAtom(filtersAtom);
  return (
    <BottomSheet
      isOpen={isOpen}
      title="What do you need?"
      onClose={onClose}
      isTall
      footer={<Button label="Done" onPress={onDone} />}>
      <Text color="secondary" className="pb-4">
        Tick all that matter to you. To keep them for next time, sign in from Profile.
      </Text>
      <NeedsChecklist
        selectedIds={filters.criteriaIds}
        onChange={criteriaIds => setFilters({...filters, criteriaIds})}
        hasDescriptions
        isCompact
      />
    </BottomSheet>
  );
}
