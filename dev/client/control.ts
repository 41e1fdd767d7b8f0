import { standInStateSchema, type StandInState } from '../functions/standInState';
import { addresses } from './addresses';
import { signInWithPassword, type Login, type PasswordSignIn } from './auth';
import { requestJson } from './http';

function callControl(method: string, path: string, body?: object): Promise<unknown> {
  return requestJson(`${addresses.functions}/controlStandIns${path}`, { method, body });
}

export async function getStandInState(): Promise<StandInState> {
  return standInStateSchema.parse(await callControl('GET', '/state'));
}

export async function updateStandInState(changes: Partial<StandInState>): Promise<void> {
  await callControl('PATCH', '/state', changes);
}

/** Stops the server's clock at `instant`, such as `2027-01-10T23:59:00+09:00`. */
export function setClock(instant: string | Date): Promise<void> {
  return updateStandInState({ frozenTime: new Date(instant).toISOString(), clockOffsetMs: 0 });
}

export async function advanceClock(durationMs: number): Promise<void> {
  const { clockOffsetMs } = await getStandInState();
  await updateStandInState({ clockOffsetMs: clockOffsetMs + durationMs });
}

/** Returns the server's clock to real time. */
export function resetClock(): Promise<void> {
  return updateStandInState({ frozenTime: null, clockOffsetMs: 0 });
}

export async function runSchedules(): Promise<void> {
  await callControl('POST', '/schedules', {});
}

/** Creates an operator without needing another one, as the first operator of a town is created. */
export async function registerOperator(
  login: Login,
  role: 'town' | 'shop',
  shopIds: string[] = [],
): Promise<PasswordSignIn> {
  await callControl('POST', '/operators', { ...login, role, shopIds });
  return signInWithPassword(login);
}

/** Deletes every document and account, and resets the stand-ins. */
export async function resetServer(): Promise<void> {
  await callControl('POST', '/reset', {});
}
