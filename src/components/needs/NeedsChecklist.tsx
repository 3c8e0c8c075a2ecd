import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useCriteria} from '@/hooks/useCriteria';
import {CRITERION_GROUPS} from '@/utils/criteria';

import {ListSkeleton} from '../ListSkeleton';
import {SectionErrorNotice} from '../SectionErrorNotice';
import {NeedsGroup} from './NeedsGroup';

const FAILURE_MESSAGE = 'The list of needs didn’t load.';

interface NeedsChecklistProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Shows under each need what it promises. */
  hasDescriptions?: boolean;
  /** Opens only the groups that hold a selected need. By default the first one is open too. */
  isCompact?: boolean;
}

/** Every need as a checkbox, in five groups that fold. */
export function NeedsChecklist({
  selectedIds,
  onChange,
  hasDescriptions,
  isCompact,
}: NeedsChecklistProps) {
  const {data: criteria, error, refetch} = useCriteria();
  useAnnouncement(!criteria && error ? FAILURE_MESSAGE : null);
  if (!criteria) {
    return error ? (
      <View className="-mx-5">
        <SectionErrorNotice message={FAILURE_MESSAGE} onRetry={refetch} />
      </View>
    ) : (
      <View className="-mx-5">
        <ListSkeleton label="Loading needs" rowCount={3} />
      </View>
    );
  }

  const toggleNeed = (criterionId: string, isChecked: boolean) =>
    onChange(
      isChecked ? [...selectedIds, criterionId] : selectedIds.filter(id => id !== criterionId),
    );

  return (
    <View>
      {CRITERION_GROUPS.map((group, index) => (
        <NeedsGroup
          key={group.id}
          group={group}
          criteria={criteria.filter(criterion => criterion.group === group.id)}
          selectedIds={selectedIds}
          isInitiallyExpanded={index === 0 && !isCompact}
          hasDescriptions={hasDescriptions}
          onToggle={toggleNeed}
        />
      ))}
    </View>
  );
}
