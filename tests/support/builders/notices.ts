import { callFunction } from '@dev/client/callables';

import { callAsTown } from './town';

export function createNotice(fields = {}) {
  return callAsTown('POST', '/v1/notices', {
    title: 'Library Opening Hours',
    body: 'The library now opens at 9:00.',
    ...fields,
  });
}

/** Titled `Notice 1` (the oldest) to `Notice <noticeCount>`, published a minute apart in the past. */
export async function createNotices(noticeCount, fields = {}) {
  const notices = [];
  for (let number = 1; number <= noticeCount; number += 1) {
    const publishedAt = new Date(Date.UTC(2025, 0, 1, 0, number)).toISOString();
    notices.push(await createNotice({ title: `Notice ${number}`, publishedAt, ...fields }));
  }
  return notices;
}

export function registerDevice(member, fields = {}) {
  return callFunction(member, 'registerDevice', {
    pushToken: `token-${member.uid}`,
    platform: 'ios',
    ...fields,
  });
}
