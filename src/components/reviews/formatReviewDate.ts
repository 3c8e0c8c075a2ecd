import dayjs from 'dayjs';

import type {ReviewDetail} from '@/api/generated';
import {DATE_FORMAT, formatShortDate} from '@/utils/wallTime';

type ReviewDates = Pick<ReviewDetail, 'createdAt'> & Partial<Pick<ReviewDetail, 'editedAt'>>;

export function formatReviewDate({createdAt, editedAt}: ReviewDates): string {
  const localDate = dayjs(createdAt).format(DATE_FORMAT);
  return `${formatShortDate(localDate)}${editedAt ? ' · edited' : ''}`;
}
