import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {createModerationCountsQuery} from '@/api/moderationQueries';
import {useSession} from '@/session/useSession';

import {MenuRow} from '../MenuRow';

/** Profile's row. Renders nothing for anyone but a moderator. */
export function ModerationMenuRow() {
  const navigation = useNavigation();
  const {isModerator} = useSession();
  const {data: counts} = useQuery({
    ...createModerationCountsQuery(useApiClient()),
    enabled: isModerator,
  });
  if (!isModerator) {
    return null;
  }
  const totalCount = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);
  return (
    <MenuRow
      label="Moderation"
      icon="shield-check-outline"
      badge={totalCount > 0 ? `${totalCount} waiting` : undefined}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
