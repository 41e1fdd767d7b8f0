import { randomInt } from 'node:crypto';

import type { Dependencies } from '@functions/core/dependencies';

import type { StandInState } from './standInState';

export function createStandIns(state: StandInState): Dependencies {
  return {
    smsGateway: {
      async send(message) {
        if (state.isSmsFailing) throw new Error('The SMS stand-in has isSmsFailing=true');
        state.smsOutbox.push(message);
      },
    },
    pushGateway: {
      async send(messages) {
        if (state.isPushFailing) throw new Error('The push stand-in has isPushFailing=true');
        state.pushOutbox.push(...messages);
        const tokens = messages.map((message) => message.pushToken);
        return { invalidTokens: tokens.filter((token) => state.invalidPushTokens.includes(token)) };
      },
    },
    clock: {
      getNow() {
        const baseMs = state.frozenTime ? Date.parse(state.frozenTime) : Date.now();
        return new Date(baseMs + state.clockOffsetMs);
      },
    },
    generateRandomInt: (exclusiveMax) => state.nextRandomInts.shift() ?? randomInt(exclusiveMax),
    getSmsHashKey: () => 'development-sms-hash-key',
    getPasswordSignInUrl: () =>
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo`,
    mediaProtocols: ['https:', 'http:'],
  };
}
