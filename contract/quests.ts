import type { CallableDefinitions, RefusalDefinitions } from './definitions';

export const questCallables = {} satisfies CallableDefinitions;

export const questRefusals = {} satisfies RefusalDefinitions;
