import type { RefusalDefinitions } from '@contract/definitions';

export const creditRefusals = {
  purchase_too_small: {
    code: 'failed-precondition',
    ja: '%{yenPerPoint}円未満のお買い物にはポイントが付きません。',
    en: 'A purchase below %{yenPerPoint} yen earns no points.',
  },
} satisfies RefusalDefinitions;
