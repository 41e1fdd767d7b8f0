import { callFunction } from '@dev/client/callables';
import { signUpMember } from '@dev/client/members';

import { createLogin } from './operators';
import { callAsTown, createEvent } from './town';

/** Credits `points` as the reward of a new event, and returns the row. */
export async function creditPoints(member, points) {
  const event = await createEvent({ rewardPoints: points });
  const credit = { memberNumber: member.memberNumber, type: 'event_earn', eventId: event.id };
  return callAsTown('POST', '/v1/credits', credit);
}

export async function createMember({ points = 0, ...login } = {}) {
  const member = await signUpMember({ ...createLogin(), ...login });
  if (points > 0) await creditPoints(member, points);
  return member;
}

/** Needs the member's current session. */
export async function getWallet(member) {
  return (await callFunction(member, 'getHome', {})).wallet;
}
