import type { Translate } from '@/translations/translate';

/** A negative `elapsedMs`, which network delay can cause just after a payment, reads as zero. */
export function formatElapsedTime(elapsedMs: number, t: Translate): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;

  if (hours > 0) return t('pay.complete.elapsedHours', { hours, minutes });
  if (minutes > 0) return t('pay.complete.elapsedMinutes', { minutes, seconds });
  return t('pay.complete.elapsedSeconds', { seconds });
}
