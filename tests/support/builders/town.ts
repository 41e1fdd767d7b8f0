import { callAdmin } from '@dev/client/admin';

import { getTownOperator } from './operators';

export async function callAsTown(method, path, body, idempotencyKey) {
  return callAdmin(await getTownOperator(), method, path, body, idempotencyKey);
}

export function createShop(fields = {}) {
  return callAsTown('POST', '/v1/shops', {
    name: 'Sakura Sweets',
    genre: 'grocery',
    area: 'Honmachi',
    address: '1-2 Honmachi',
    lat: 36.3125,
    lng: 137.8955,
    hours: '9:00-18:00',
    ...fields,
  });
}

export function createEvent(fields = {}) {
  return callAsTown('POST', '/v1/events', { name: 'River Clean-up', rewardPoints: 100, ...fields });
}

export function updateSettings(changes) {
  return callAsTown('PATCH', '/v1/settings', changes);
}
