import { getStartOfLocalDate } from '@contract/japanTime';

export function getDayRange(localDate: string): { start: Date; end: Date } {
  const start = getStartOfLocalDate(localDate);
  return { start, end: new Date(start.getTime() + 24 * 60 * 60 * 1000) };
}
