import { getStandInState } from '@dev/client/control';
import functions from '@dev/functions/index';
import { pushOutbox } from '@functions/push/outbox';

/** Runs the outbox trigger for every queued message, and returns all that the gateway has received. */
export async function deliverPushMessages() {
  const { docs } = await pushOutbox.get();
  docs.sort((first, second) => first.get('createdAt').localeCompare(second.get('createdAt')));
  for (const { id } of docs) await functions.sendPushMessage.run({ params: { messageId: id } });
  return (await getStandInState()).pushOutbox;
}
