import type { Dependencies } from '@functions/core/dependencies';
import { publishDueNotices } from '@functions/notices/publishDueNotices';

/** Runs the handler of each scheduled function once. */
export async function runSchedules({ clock }: Dependencies): Promise<void> {
  await publishDueNotices(clock.getNow());
}
