import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import type { GlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import type { Dependencies } from '../core/dependencies';
import { publishDueNotices } from '../notices/publishDueNotices';
import { sendOutboxMessage } from './sendOutboxMessage';

export function createPushFunctions(dependencies: Dependencies, options: GlobalOptions): object {
  return {
    sendPushMessage: onDocumentCreated(
      { ...options, document: 'pushOutbox/{messageId}', retry: true, timeoutSeconds: 540 },
      (event) => sendOutboxMessage(event.params.messageId, dependencies),
    ),
    publishScheduledNotices: onSchedule(
      { ...options, schedule: 'every 1 minutes', secrets: [] },
      () => publishDueNotices(dependencies.clock.getNow()),
    ),
  };
}
