import dayjs from 'dayjs';

import type {ArticleSummary} from '@/api/generated';

export function formatPublicationDate({publishedAt}: ArticleSummary): string {
  return dayjs(publishedAt).format('D MMMM YYYY');
}
