import { isDeepStrictEqual } from 'node:util';

import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from '../sessions/memberAccess';
import { devices, removeDevice } from './devices';

/** A token belongs to one member at a time, so registering it takes it from its previous owner. */
export const registerDevice: Handler<'registerDevice'> = (input, { caller, locale }) =>
  firestore.runTransaction(async (transaction) => {
    const deviceRef = devices.doc(caller.uid);
    const { previous } = await readMemberDocuments(transaction, caller, { previous: deviceRef });
    const device = { ...input, memberId: caller.uid, locale };
    // The app registers at every start.
    if (isDeepStrictEqual(previous, device)) return {};

    const { docs } = await transaction.get(
      devices.where('pushToken', '==', input.pushToken).limit(1),
    );
    const ownerId = docs[0]?.id;
    if (ownerId && ownerId !== caller.uid) removeDevice(transaction, ownerId);
    transaction.set(deviceRef, device);
    return {};
  });
