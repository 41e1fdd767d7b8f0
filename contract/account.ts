import type { CallableDefinitions, RefusalDefinitions } from './definitions';

export const accountCallables = {} satisfies CallableDefinitions;

export const accountRefusals = {} satisfies RefusalDefinitions;
