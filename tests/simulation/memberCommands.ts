// A command is one request. `send` makes it, and `apply` states its rules on the model: it returns
// `{ refusal }` without changing anything, or changes the model and returns the expected response.
import { callUnchecked } from '@dev/client/callables';

import { appendRow, DAILY_ADVERT_LIMIT, filterRows, getToday, PRIZE_POINTS_BY_DRAW } from './model';

const STEPS_PER_ADVERT = 3_000;

/** `phone` is a member with one session. After a phone move the command still uses the old one. */
function createCall(phone, name, request, apply) {
  return {
    name,
    memberId: phone.uid,
    sessionId: phone.sessionId,
    send: (idempotencyKey) => callUnchecked(phone, name, { idempotencyKey, ...request }),
    apply: (model, observed) => apply(model, model.members[phone.uid], observed),
  };
}

function createLedgerCall(phone, name, request, apply) {
  const idempotencyKey = crypto.randomUUID();
  return { ...createCall(phone, name, request, apply), idempotencyKey, returnsWallet: true };
}

export function createPayment(phone, shop, amount) {
  const request = { shopId: shop.id, qrToken: shop.qrToken, amount };
  return createLedgerCall(phone, 'createPayment', request, (model, member, observed) => {
    if (amount > member.points) return { refusal: 'insufficient_points' };
    const transactionNumber = observed.receipt?.transactionNumber;
    const row = { type: 'payment', amount: -amount, shopId: shop.id, transactionNumber };
    appendRow(model, phone.uid, row);
    return { receipt: { amount, balanceAfter: member.points } };
  });
}

export function createExchange(phone, { id, kind, pricePoints }) {
  return createLedgerCall(phone, 'createExchange', { itemId: id, pricePoints }, (model, member) => {
    if (model.stocks[id] === 0) return { refusal: 'item_sold_out' };
    if (pricePoints > member.points) return { refusal: 'insufficient_points' };
    if (model.stocks[id] !== null) model.stocks[id] -= 1;
    appendRow(model, phone.uid, { type: kind, amount: -pricePoints, refId: id });
    return { order: { kind, pricePoints } };
  });
}

export function createBoxOpening(phone) {
  return createLedgerCall(phone, 'openTreasureBox', {}, (model, member) => {
    if (member.keys === 0) return { refusal: 'insufficient_keys' };
    const prizePoints = PRIZE_POINTS_BY_DRAW[model.lotteryDraw];
    appendRow(model, phone.uid, { currency: 'keys', type: 'lottery_spend', amount: -1 });
    if (prizePoints > 0) appendRow(model, phone.uid, { type: 'lottery_win', amount: prizePoints });
    return { prizePoints };
  });
}

export function createCheckIn(phone, { id, lat, lng }) {
  const request = { spotId: id, lat, lng, accuracyM: 10 };
  return createLedgerCall(phone, 'createCheckIn', request, (model) => {
    const checkIn = { memberId: phone.uid, type: 'town', refId: id, localDate: getToday(model) };
    if (filterRows(model.rows, checkIn).length > 0) return { refusal: 'already_checked_in' };
    appendRow(model, phone.uid, { ...checkIn, currency: 'keys', amount: 1 });
    return {};
  });
}

export function createSurveySubmission(phone, { id, revision, rewardPoints }, answers) {
  const request = { surveyId: id, revision, answers };
  return createLedgerCall(phone, 'submitSurvey', request, (model) => {
    const reward = { memberId: phone.uid, type: 'survey', refId: id };
    if (filterRows(model.rows, reward).length > 0) return { refusal: 'survey_answered' };
    appendRow(model, phone.uid, { ...reward, amount: rewardPoints });
    return { rewardPoints };
  });
}

export function createStepReport(phone, localDate, steps) {
  return createCall(phone, 'reportSteps', { localDate, steps }, (_model, { stepsByDate }) => {
    stepsByDate[localDate] = Math.max(stepsByDate[localDate] ?? 0, steps);
    return { steps: stepsByDate[localDate] };
  });
}

export function createPlaybackStart(phone, quest) {
  return createCall(phone, 'startAdvertPlayback', { quest }, (model, member, observed) => {
    const localDate = getToday(model);
    const keyCount = filterRows(model.rows, { memberId: phone.uid, type: quest, localDate }).length;
    if (keyCount >= DAILY_ADVERT_LIMIT) return { refusal: 'daily_limit_reached' };
    const steps = member.stepsByDate[localDate] ?? 0;
    if (quest === 'health' && steps < (keyCount + 1) * STEPS_PER_ADVERT) {
      return { refusal: 'step_threshold_not_met' };
    }
    member.playbackId = observed.advertPlaybackId;
    return {};
  });
}

export function createAdvertClaim(phone, quest, advertPlaybackId) {
  const call = createLedgerCall(phone, 'claimAdvertKey', { advertPlaybackId }, (model, member) => {
    if (member.playbackId !== advertPlaybackId) return { refusal: 'playback_expired' };
    appendRow(model, phone.uid, { currency: 'keys', type: quest, amount: 1 });
    return {};
  });
  return { ...call, idempotencyKey: advertPlaybackId };
}

/** Asks what became of `command`, and cancels it if it has not arrived. */
export function createResolution(phone, { idempotencyKey }) {
  const call = createCall(phone, 'resolvePendingRequest', { idempotencyKey }, ({ requests }) => {
    requests[idempotencyKey] ??= { status: 'cancelled' };
    return requests[idempotencyKey];
  });
  return { ...call, returnsWallet: true };
}

/** It names no member, because a repeat succeeds although the account is deleted. */
export function createAccountDeletion(phone) {
  const { name, send, apply } = createCall(phone, 'deleteAccount', {}, (model, member) => {
    for (const currency of ['points', 'keys']) {
      const row = { currency, type: 'adjustment', amount: -member[currency], refId: null };
      if (member[currency] > 0) appendRow(model, phone.uid, row);
    }
    member.isDeleted = true;
    return {};
  });
  return { name, send, apply };
}
