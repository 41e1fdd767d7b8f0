import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// Japan has no daylight saving time, and the dayjs timezone plugin is unreliable on Hermes.
const JAPAN_UTC_OFFSET_MINUTES = 540;

export function toJapanTime(instant: Date | string | number): Dayjs {
  return dayjs.utc(instant).utcOffset(JAPAN_UTC_OFFSET_MINUTES);
}

/** The calendar day in Japan at `instant`, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date | string | number): string {
  return toJapanTime(instant).format('YYYY-MM-DD');
}

/** The instant at which `localDate` begins in Japan. */
export function getStartOfLocalDate(localDate: string): Date {
  return new Date(`${localDate}T00:00:00+09:00`);
}
