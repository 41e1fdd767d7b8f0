import type { QueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import { shallow } from 'zustand/shallow';

import type { CallableName } from '@contract/callables';
import { walletSchema, type Wallet } from '@contract/ledger';
import { instantSchema } from '@contract/primitives';

import type { SessionStore } from './sessionStore';

const sharedFieldsSchema = z.object({
  wallet: walletSchema.optional(),
  serverTime: instantSchema.optional(),
});

type CompletedCall = {
  name: CallableName;
  response: unknown;
  /** The store's wallet when the request was sent. */
  walletAtSend: Wallet | null;
};

function refreshHome(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ['getHome'], refetchType: 'all' });
}

/** Takes the server's time and the wallet from any response that carries them. */
export function applyResponse(
  store: SessionStore,
  queryClient: QueryClient,
  { name, response, walletAtSend }: CompletedCall,
): void {
  const { wallet, serverTime } = sharedFieldsSchema.parse(response);
  if (serverTime) store.setState({ clockOffsetMs: Date.parse(serverTime) - Date.now() });

  const currentWallet = store.getState().wallet;
  if (!wallet || shallow(wallet, currentWallet)) return;

  if (currentWallet !== walletAtSend) {
    // Another response changed the wallet while this request was in flight. Either could be the
    // newer one, so this one is dropped and a new request decides.
    refreshHome(queryClient);
    return;
  }

  store.setState({ wallet });
  if (!currentWallet) return;
  if (name !== 'getHome') refreshHome(queryClient);
  if (name !== 'listHistory') void queryClient.invalidateQueries({ queryKey: ['listHistory'] });
}
