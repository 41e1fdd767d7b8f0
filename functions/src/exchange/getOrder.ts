import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from '../sessions/memberAccess';
import { orders } from './orders';

export const getOrder: Handler<'getOrder'> = async ({ orderId }, { caller }) => {
  const { order } = await readMemberDocuments(firestore, caller, { order: orders.doc(orderId) });
  if (order?.memberId !== caller.uid) {
    throw new Refusal('order_not_found', `uid=${caller.uid} has no order with orderId=${orderId}`);
  }
  return { order };
};
