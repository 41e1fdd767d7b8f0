import type { RefusalDefinitions } from '@contract/definitions';

export const importRefusals = {} satisfies RefusalDefinitions;
