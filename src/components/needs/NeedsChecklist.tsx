import {View} from 'react-native';

import {useCriteria} from '@/hooks/useCriteria';
import {CRITERION_GROUPS} from '@/utils/criteria';

import {ErrorState} from '../ErrorState';
import {ListSkeleton} from '../ListSkeleton';
import {NeedsGroup} from './NeedsGroup';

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
  if (!criteria) {
    return error ? (
      <ErrorState title="The list of needs didn’t load" error={error} onRetry={refetch} />
    ) : (
      <ListSkeleton label="Loading needs" rowCount={3} />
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
