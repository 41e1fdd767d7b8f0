import type { GlobalOptions } from 'firebase-functions/v2/options';

import type { PushGateway, SmsGateway } from '../gateways/gateways';

/** Everything that differs between production and development. An entry passes it in. */
export type Dependencies = {
  smsGateway: SmsGateway;
  pushGateway: PushGateway;
  clock: { getNow(): Date };
  /** A uniform integer from 0 to `exclusiveMax - 1`, for the lottery draw. */
  generateRandomInt(exclusiveMax: number): number;
  /** The secret key under which SMS codes are hashed. */
  getSmsHashKey(): string;
  /** The Firebase Auth REST address at which the admin page signs an operator in. */
  getPasswordSignInUrl(): string;
  /** The protocols allowed in the address of an advert or image, such as `https:`. */
  mediaProtocols: string[];
};

/** Deployment options for the functions that need more than the defaults. */
export type DeploymentOptions = {
  /** For the three functions that a member waits for at the till. */
  payment?: GlobalOptions;
  sms?: GlobalOptions;
  push?: GlobalOptions;
};
