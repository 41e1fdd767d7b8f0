import { ORDER_PAGE_SIZE } from '@contract/exchange';

import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readNewestPage } from '../database/readNewestPage';
import { readMemberDocuments } from '../sessions/memberAccess';
import { orders } from './orders';

export const listOrders: Handler<'listOrders'> = async ({ cursor }, { caller }) => {
  const [, { records, nextCursor }] = await Promise.all([
    readMemberDocuments(firestore, caller, {}),
    readNewestPage(
      orders.where('memberId', '==', caller.uid),
      'createdAt',
      ORDER_PAGE_SIZE,
      cursor,
    ),
  ]);
  return { orders: records, nextCursor };
};
