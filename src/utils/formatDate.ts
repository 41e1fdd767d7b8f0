import 'dayjs/locale/ja';

import { toJapanTime } from '@contract/japanTime';
import type { Locale } from '@contract/primitives';

const PATTERNS = {
  monthDay: { ja: 'M/D', en: 'MMM D' },
  date: { ja: 'YYYY年M月D日', en: 'MMM D, YYYY' },
  dateWithWeekday: { ja: 'YYYY年M月D日（dd）', en: 'ddd, MMM D, YYYY' },
  time: { ja: 'H:mm', en: 'H:mm' },
  timeWithSeconds: { ja: 'H:mm:ss', en: 'H:mm:ss' },
  dateTime: { ja: 'YYYY/M/D H:mm', en: 'MMM D, YYYY H:mm' },
  dateTimeWithSeconds: { ja: 'YYYY/M/D H:mm:ss', en: 'MMM D, YYYY H:mm:ss' },
} satisfies Record<string, Record<Locale, string>>;

/** Formats `instant` in Japan time, whatever the phone's time zone. */
export function formatDate(
  instant: Date | string | number,
  pattern: keyof typeof PATTERNS,
  locale: Locale,
): string {
  return toJapanTime(instant).locale(locale).format(PATTERNS[pattern][locale]);
}
