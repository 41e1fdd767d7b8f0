import { callAdmin } from '@dev/client/admin';

import { postFile } from '../support/builders/finance';
import {
  appendRow,
  filterRows,
  getIssuedPoints,
  getRemainingPoints,
  getToday,
  SETTINGS,
} from './model';

const reason = 'Simulated correction';

function createRequest({ name, operator, memberId, path, body, apply }) {
  return {
    name,
    memberId,
    idempotencyKey: crypto.randomUUID(),
    send: (idempotencyKey) => callAdmin(operator, 'POST', path, body, idempotencyKey),
    apply,
  };
}

/** Appends a row that refunds or corrects `original`. */
function appendOffsetRow(model, original, type, amount) {
  const { memberId, shopId, transactionNumber: refId } = original;
  appendRow(model, memberId, { type, amount, shopId, refId });
  return { type, amount, shopId, refId };
}

function applyEventCredit(model, memberId, event, transactionNumber) {
  const credit = { memberId, type: 'event_earn', refId: event.id };
  if (filterRows(model.rows, credit).length > 0) return { refusal: 'event_already_credited' };
  appendRow(model, memberId, { ...credit, amount: event.rewardPoints, transactionNumber });
  return { amount: event.rewardPoints };
}

export function createPurchaseCredit({ uid, memberNumber }, shop, purchaseYen) {
  return createRequest({
    name: 'creditPurchase',
    operator: shop.operator,
    memberId: uid,
    path: '/v1/credits',
    body: { type: 'purchase_earn', memberNumber, shopId: shop.id, purchaseYen },
    apply(model, { transactionNumber }) {
      const amount = Math.floor(purchaseYen / SETTINGS.yenPerPoint);
      if (amount === 0) return { refusal: 'purchase_too_small' };
      if (amount > SETTINGS.maxPointsPerPurchase) return { refusal: 'purchase_limit_exceeded' };
      const issuedPoints = getIssuedPoints(model.rows, shop.id, getToday(model));
      if (issuedPoints + amount > SETTINGS.maxPointsPerShopDay) {
        return { refusal: 'shop_daily_limit_exceeded' };
      }
      appendRow(model, uid, { type: 'purchase_earn', amount, shopId: shop.id, transactionNumber });
      return { amount };
    },
  });
}

export function createEventCredit(operator, { uid, memberNumber }, event) {
  return createRequest({
    name: 'creditEvent',
    operator,
    memberId: uid,
    path: '/v1/credits',
    body: { type: 'event_earn', memberNumber, eventId: event.id },
    apply: (model, observed) => applyEventCredit(model, uid, event, observed.transactionNumber),
  });
}

/** It has no idempotency key: every delivery is judged anew, line by line. */
export function createEventFileCredit(operator, members, event) {
  const file = members.map((member) => member.memberNumber).join('\n');
  function applyLine(model, uid, transactionNumber) {
    if (model.members[uid].isDeleted) return { status: 'refused' };
    const { refusal } = applyEventCredit(model, uid, event, transactionNumber);
    return { status: refusal ? 'skipped' : 'credited' };
  }
  return {
    name: 'creditEventFile',
    send: () => postFile(operator, `/v1/events/${event.id}/credits`, file),
    apply: (model, { lines = [] }) => ({
      lines: members.map(({ uid }, index) =>
        applyLine(model, uid, lines[index]?.transactionNumber),
      ),
    }),
  };
}

export function createRefund(operator, payment, amount) {
  return createRequest({
    name: 'refundPayment',
    operator,
    memberId: payment.memberId,
    path: `/v1/payments/${payment.transactionNumber}/refunds`,
    body: { amount, reason },
    apply: (model) =>
      amount > getRemainingPoints(model.rows, payment)
        ? { refusal: 'refund_exceeds_payment' }
        : appendOffsetRow(model, payment, 'refund', amount),
  });
}

export function createReversal(operator, credit) {
  return createRequest({
    name: 'reverseCredit',
    operator,
    memberId: credit.memberId,
    path: `/v1/credits/${credit.transactionNumber}/reversal`,
    body: { reason },
    apply(model) {
      const points = getRemainingPoints(model.rows, credit);
      if (credit.localDate !== getToday(model)) return { refusal: 'reversal_too_late' };
      if (points === 0) return { refusal: 'credit_already_reversed' };
      if (points > model.members[credit.memberId].points)
        return { refusal: 'credit_already_spent' };
      return appendOffsetRow(model, credit, 'adjustment', -points);
    },
  });
}

export function createAdjustment(operator, credit, amount) {
  return createRequest({
    name: 'adjustCredit',
    operator,
    memberId: credit.memberId,
    path: `/v1/credits/${credit.transactionNumber}/adjustments`,
    body: { amount, reason },
    apply(model) {
      if (amount > getRemainingPoints(model.rows, credit)) {
        return { refusal: 'adjustment_exceeds_credit' };
      }
      const deductedPoints = Math.min(amount, model.members[credit.memberId].points);
      const row =
        deductedPoints > 0 ? appendOffsetRow(model, credit, 'adjustment', -deductedPoints) : null;
      return { deductedPoints, alreadySpentPoints: amount - deductedPoints, row };
    },
  });
}
