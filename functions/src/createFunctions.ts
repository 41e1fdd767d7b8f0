import { FUNCTIONS_REGION } from '@contract/callables';
import type { Express } from 'express';
import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import type { GlobalOptions } from 'firebase-functions/v2/options';

import { createCallable } from './core/createCallable';
import type { Dependencies, DeploymentOptions } from './core/dependencies';
import { dispatchCall } from './core/dispatchCall';
import { memberHandlers, type MemberCallableName } from './memberHandlers';
import { createPushFunctions } from './push/pushFunctions';
import { getTown } from './town/getTown';

const DEFAULT_OPTIONS: GlobalOptions = {
  region: FUNCTIONS_REGION,
  maxInstances: 10,
  // An instance serves up to 80 requests at once, and each can hold a copy of the shop list.
  memory: '512MiB',
};

const ADMIN_OPTIONS: GlobalOptions = {
  ...DEFAULT_OPTIONS,
  maxInstances: 5,
  memory: '1GiB',
  timeoutSeconds: 540,
};

const DEPLOYMENT_GROUPS: Record<string, keyof DeploymentOptions> = {
  getShopByQrToken: 'payment',
  createPayment: 'payment',
  resolvePendingRequest: 'payment',
  smsStart: 'sms',
  smsVerify: 'sms',
  smsDisable: 'sms',
};

function createMemberFunction<Name extends MemberCallableName>(
  name: Name,
  dependencies: Dependencies,
  deployment: DeploymentOptions,
): HttpsFunction {
  const group = DEPLOYMENT_GROUPS[name];
  return createCallable({ ...DEFAULT_OPTIONS, ...(group && deployment[group]) }, (request) =>
    dispatchCall(name, memberHandlers[name], request, dependencies),
  );
}

function createAdminFunction(dependencies: Dependencies): HttpsFunction {
  let adminApp: Promise<Express> | undefined;
  return onRequest(ADMIN_OPTIONS, async (request, response) => {
    // Loaded on first use, so that a member's cold start does not pay for the admin libraries.
    adminApp ??= import('./admin/adminApp').then((admin) => admin.createAdminApp(dependencies));
    (await adminApp)(request, response);
  });
}

/** Every function of the server, by its deployed name. */
export function createFunctions(
  dependencies: Dependencies,
  deployment: DeploymentOptions = {},
): Record<string, unknown> {
  const names = Object.keys(memberHandlers) as MemberCallableName[];
  return {
    ...Object.fromEntries(
      names.map((name) => [name, createMemberFunction(name, dependencies, deployment)]),
    ),
    getTown: createCallable(DEFAULT_OPTIONS, getTown),
    handleAdminRequest: createAdminFunction(dependencies),
    ...createPushFunctions(dependencies, { ...DEFAULT_OPTIONS, ...deployment.push }),
  };
}
