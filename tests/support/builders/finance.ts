import { callAdmin, getAdminUrl } from '@dev/client/admin';
import { getAuthorizationHeader, HttpError } from '@dev/client/http';
import Papa from 'papaparse';

import { getTownOperator } from './operators';
import { callAsTown } from './town';

export function creditPurchase(operator, member, shop, purchaseYen, idempotencyKey) {
  const { memberNumber } = member;
  const credit = { type: 'purchase_earn', memberNumber, shopId: shop.id, purchaseYen };
  return callAdmin(operator, 'POST', '/v1/credits', credit, idempotencyKey);
}

export function creditEvent(member, event, idempotencyKey) {
  const credit = { type: 'event_earn', memberNumber: member.memberNumber, eventId: event.id };
  return callAsTown('POST', '/v1/credits', credit, idempotencyKey);
}

export function reverseCredit(operator, credit, idempotencyKey) {
  const path = `/v1/credits/${credit.transactionNumber}/reversal`;
  return callAdmin(operator, 'POST', path, { reason: 'Wrong amount' }, idempotencyKey);
}

export function adjustCredit(credit, amount, idempotencyKey) {
  const path = `/v1/credits/${credit.transactionNumber}/adjustments`;
  return callAsTown('POST', path, { amount, reason: 'Wrong member' }, idempotencyKey);
}

export function refundPayment(operator, receipt, amount, idempotencyKey) {
  const path = `/v1/payments/${receipt.transactionNumber}/refunds`;
  return callAdmin(operator, 'POST', path, { amount, reason: 'Returned goods' }, idempotencyKey);
}

export async function postFile(operator, path, file) {
  const headers = {
    ...getAuthorizationHeader(operator),
    'Accept-Language': 'en',
    'Content-Type': 'application/octet-stream',
  };
  const response = await fetch(getAdminUrl(path), { method: 'POST', headers, body: file });
  const body = await response.json();
  if (!response.ok) throw new HttpError(response, body);
  return body;
}

export async function creditEventFile(event, lines) {
  return postFile(await getTownOperator(), `/v1/events/${event.id}/credits`, lines.join('\r\n'));
}

/** `text` keeps the byte order mark, which `Response.text` would remove. */
export async function downloadCsv(path, language = 'en') {
  const authorization = getAuthorizationHeader(await getTownOperator());
  const response = await fetch(getAdminUrl(path), {
    headers: { ...authorization, 'Accept-Language': language },
  });
  const text = Buffer.from(await response.arrayBuffer()).toString();
  if (!response.ok) throw new HttpError(response, text);
  return { text, headers: response.headers, rows: Papa.parse(text, { skipEmptyLines: true }).data };
}
