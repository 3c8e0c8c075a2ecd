import dayjs from 'dayjs';

import type {ReviewDetail} from '@/api/generated';

export function formatReviewDate({createdAt, editedAt}: ReviewDetail): string {
  return `${dayjs(createdAt).format('D MMM YYYY')}${editedAt ? ' · edited' : ''}`;
}
