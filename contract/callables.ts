import type * as z from 'zod';

import { accountCallables } from './account';
import { exchangeCallables } from './exchange';
import { homeCallables } from './home';
import { ledgerCallables } from './ledger';
import { lotteryCallables } from './lottery';
import { noticeCallables } from './notices';
import { paymentCallables } from './payments';
import { pushCallables } from './push';
import { questCallables } from './quests';
import { sessionCallables } from './sessions';
import { shopCallables } from './shops';
import { smsCallables } from './sms';
import { surveyCallables } from './surveys';
import { townCallables } from './town';

export const FUNCTIONS_REGION = 'asia-northeast1';

const definitions = {
  ...accountCallables,
  ...exchangeCallables,
  ...homeCallables,
  ...ledgerCallables,
  ...lotteryCallables,
  ...noticeCallables,
  ...paymentCallables,
  ...pushCallables,
  ...questCallables,
  ...sessionCallables,
  ...shopCallables,
  ...smsCallables,
  ...surveyCallables,
  ...townCallables,
};
type Definitions = typeof definitions;

export type CallableName = keyof Definitions;

/** What the app sends. Every request may also carry `locale`, the language of a refusal. */
export type CallableRequest<Name extends CallableName> = z.input<Definitions[Name]['request']>;

/** A request after validation, as its handler receives it. */
export type CallableInput<Name extends CallableName> = z.output<Definitions[Name]['request']>;

export type CallableResponse<Name extends CallableName> = z.output<Definitions[Name]['response']>;

/** The schemas of every callable. The mapped type keeps `callables[name]` typed for a generic name. */
export const callables: {
  [Name in CallableName]: {
    request: z.ZodType<CallableInput<Name>>;
    response: z.ZodType<CallableResponse<Name>>;
  };
} = definitions;
