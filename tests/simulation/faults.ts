import { signInWithPassword } from '@dev/client/auth';
import { getStandInState, updateStandInState } from '@dev/client/control';
import functions from '@dev/functions/index';
import { pushOutbox } from '@functions/push/outbox';

import { requestCode } from '../support/builders/account';
import { deliverCommand, Violation } from './delivery';
import { createAccountDeletion, createResolution } from './memberCommands';
import { addMember, movePhone } from './town';
import { generateCommand } from './workload';

const MAX_DELAY_OPERATIONS = 100;

/** The network holds the request, possibly past midnight, a phone move or an account deletion. */
function delayCommand(simulation, command) {
  const delay = simulation.random.drawInt(0, MAX_DELAY_OPERATIONS);
  simulation.delayedCommands.push({ command, dueIndex: simulation.operationCount + delay });
}

export async function deliverDelayedCommands(simulation, operationIndex) {
  const isDue = ({ dueIndex }) => dueIndex <= operationIndex;
  const dueEntries = simulation.delayedCommands.filter(isDue);
  simulation.delayedCommands = simulation.delayedCommands.filter((entry) => !isDue(entry));
  for (const { command } of dueEntries) await deliverCommand(simulation, command);
}

async function deliverNewCommand(simulation, phone, scope) {
  const command = await generateCommand(simulation, phone, scope);
  await deliverCommand(simulation, command);
  return command;
}

/** Resolving also cancels a refused request, so that no later copy of it can commit. */
async function deliverAndResolve(simulation, phone) {
  const command = await deliverNewCommand(simulation, phone, 'member');
  await deliverCommand(simulation, createResolution(phone, command));
  return command;
}

async function cancelNewCommand(simulation, phone) {
  const command = await generateCommand(simulation, phone, 'member');
  await deliverCommand(simulation, createResolution(phone, command));
  return command;
}

/** The change must stand, and its message must be sent exactly once after the gateway recovers. */
async function failPushGateway(simulation, phone) {
  const previousRowCount = simulation.model.rows.length;
  await deliverNewCommand(simulation, phone, 'operator');
  const createdAt = new Date(simulation.model.nowMs).toISOString();
  const outbox = await pushOutbox.get();
  const docs = outbox.docs.filter((document) => document.get('createdAt') === createdAt);
  const runTrigger = ({ id }) => functions.sendPushMessage.run({ params: { messageId: id } });

  await updateStandInState({ isPushFailing: true, pushOutbox: [] });
  await Promise.allSettled(docs.map(runTrigger));
  await updateStandInState({ isPushFailing: false });
  for (const message of [...docs, ...docs]) await runTrigger(message);

  const sentCount = (await getStandInState()).pushOutbox.length;
  const rowCount = simulation.model.rows.length - previousRowCount;
  if (sentCount !== rowCount)
    throw new Violation(`sentCount=${sentCount} for rowCount=${rowCount}`);
}

/** A sign-in that gets no code must leave the account on the old phone. */
async function failSmsGateway(simulation) {
  const phone = simulation.random.pickItem(simulation.phones.filter((each) => each.hasTwoStep));
  await updateStandInState({ isSmsFailing: true });
  const error = await requestCode(await signInWithPassword(phone), 'signIn').catch(
    (cause) => cause,
  );
  await updateStandInState({ isSmsFailing: false });
  if (error.status !== 500 && error.reason !== 'sms_limit_reached') {
    throw new Violation(`smsStart gave status=${error.status} while the gateway was failing`);
  }
  await deliverNewCommand(simulation, phone, 'member');
}

/** One request is unanswered and another is on its way when the member signs in elsewhere. */
async function moveDuringRequests(simulation, oldPhone) {
  const unansweredCommand = await deliverNewCommand(simulation, oldPhone, 'member');
  const delayedCommand = await generateCommand(simulation, oldPhone, 'member');
  const newPhone = await movePhone(simulation, oldPhone);
  await deliverCommand(simulation, delayedCommand);
  await deliverCommand(simulation, createResolution(oldPhone, unansweredCommand));
  await deliverCommand(simulation, createResolution(newPhone, unansweredCommand));
}

async function deleteAccountTwice(simulation, oldPhone) {
  // Deletion needs a recent sign-in.
  const phone = await movePhone(simulation, oldPhone);
  if (phone === oldPhone) return;
  delayCommand(simulation, await generateCommand(simulation, phone));
  const deletion = createAccountDeletion(phone);
  await deliverCommand(simulation, deletion);
  await deliverCommand(simulation, deletion);
  await addMember(simulation, phone.index);
}

/**
 * Each is one operation of the run. A lost response is one that the client ignores and recovers
 * from as the real one does: a phone resolves the request, and a till sends it again.
 */
export const FAULTS = {
  noFault: { weight: 110, run: (simulation, phone) => deliverNewCommand(simulation, phone) },
  lostRequest: { weight: 10, run: cancelNewCommand },
  lostResponseThenResolve: { weight: 16, run: deliverAndResolve },
  lostResponseThenResend: {
    weight: 20,
    run: async (simulation, phone) =>
      deliverCommand(simulation, await deliverNewCommand(simulation, phone)),
  },
  lateMemberDuplicate: {
    weight: 8,
    run: async (simulation, phone) =>
      delayCommand(simulation, await deliverAndResolve(simulation, phone)),
  },
  lateOperatorDuplicate: {
    weight: 8,
    run: async (simulation, phone) =>
      delayCommand(simulation, await deliverNewCommand(simulation, phone, 'operator')),
  },
  lateArrivalAfterResolve: {
    weight: 12,
    run: async (simulation, phone) =>
      delayCommand(simulation, await cancelNewCommand(simulation, phone)),
  },
  phoneMove: { weight: 5, run: moveDuringRequests },
  pushGatewayFailure: { weight: 4, run: failPushGateway },
  smsGatewayFailure: { weight: 3, run: failSmsGateway },
  accountDeletion: { weight: 1, run: deleteAccountTwice },
};
