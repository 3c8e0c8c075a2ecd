import dayjs from 'dayjs';

/** In the device's time zone. Its no-break spaces keep it on one line. */
export function formatSubmissionTime(createdAt: string): string {
  return dayjs(createdAt).format('D\u00a0MMM,\u00a0HH:mm');
}
