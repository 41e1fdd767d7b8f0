import type { CallableDefinitions, RefusalDefinitions } from './definitions';

export const smsCallables = {} satisfies CallableDefinitions;

export const smsRefusals = {} satisfies RefusalDefinitions;
