import type { CallableResponse } from '@contract/callables';
import { townSchema } from '@contract/town';

import { readSettings } from './settings';

export async function getTown(): Promise<CallableResponse<'getTown'>> {
  return { town: townSchema.parse(await readSettings()) };
}
