import { randomInt } from 'node:crypto';

import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createPushGateway, createSmsGateway } from './gateways/httpGateways';

const httpsUrlInput = {
  text: { validationRegex: '^https://', validationErrorMessage: 'Must start with https://' },
};

const smsGatewayUrl = defineString('SMS_GATEWAY_URL', { input: httpsUrlInput });
const smsGatewayToken = defineSecret('SMS_GATEWAY_TOKEN');
const smsHashKey = defineSecret('SMS_HASH_KEY');
const pushGatewayUrl = defineString('PUSH_GATEWAY_URL', { input: httpsUrlInput });
const pushGatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');
const paymentMinInstances = defineInt('PAYMENT_MIN_INSTANCES', {
  default: 1,
  description: 'Warm instances of each function that a member waits for at the till',
});
const webApiKey = defineString('WEB_API_KEY', {
  description: "The Firebase project's web API key, with which the admin page signs operators in",
});

export = createFunctions(
  {
    smsGateway: createSmsGateway(() => ({
      url: smsGatewayUrl.value(),
      token: smsGatewayToken.value(),
    })),
    pushGateway: createPushGateway(() => ({
      url: pushGatewayUrl.value(),
      token: pushGatewayToken.value(),
    })),
    clock: { getNow: () => new Date() },
    generateRandomInt: randomInt,
    getSmsHashKey: () => smsHashKey.value(),
    getPasswordSignInUrl: () =>
      `https://identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${webApiKey.value()}`,
    mediaProtocols: ['https:'],
  },
  {
    payment: { minInstances: paymentMinInstances },
    sms: { secrets: [smsGatewayToken, smsHashKey] },
    push: { secrets: [pushGatewayToken] },
  },
);
