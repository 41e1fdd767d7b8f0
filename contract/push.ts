import type { CallableDefinitions, RefusalDefinitions } from './definitions';

export const pushCallables = {} satisfies CallableDefinitions;

export const pushRefusals = {} satisfies RefusalDefinitions;
