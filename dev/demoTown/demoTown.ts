import { getLocalDate } from '@contract/japanTime';

import type { PasswordSignIn } from '../client/auth';
import { setClock } from '../client/control';
import type { Member } from '../client/members';
import type { DemoShop } from './seedShops';

const DAY_MS = 24 * 60 * 60_000;

export type DemoTown = {
  townOperator: PasswordSignIn;
  /** Runs the first shop. */
  shopOperator: PasswordSignIn;
  /** Has exactly 500 P, for the README's first payment. */
  member: Member;
  /** Has a long history. */
  regular: Member;
  shops: DemoShop[];
  /** The address of dev/media/, as the phone or browser reaches it. */
  mediaUrl: string;
};

export function getDemoShop(town: Pick<DemoTown, 'shops'>, name: string): DemoShop {
  const shop = town.shops.find((candidate) => candidate.name === name);
  if (!shop) throw new Error(`The demo town has no shop with name=${name}`);
  return shop;
}

/** The instant at `time` (`HH:mm`, Japan time) on the day that is `dayOffset` days from today. */
export function getDemoInstant(dayOffset: number, time: string): string {
  const localDate = getLocalDate(Date.now() + dayOffset * DAY_MS);
  return new Date(`${localDate}T${time}:00+09:00`).toISOString();
}

export function setDemoClock(dayOffset: number, time: string): Promise<void> {
  return setClock(getDemoInstant(dayOffset, time));
}
