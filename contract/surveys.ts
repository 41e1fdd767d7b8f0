import type { CallableDefinitions, RefusalDefinitions } from './definitions';

export const surveyCallables = {} satisfies CallableDefinitions;

export const surveyRefusals = {} satisfies RefusalDefinitions;
