import { CommonActions, type NavigationState, type PartialState } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/routes';
import type { CallableResponse } from '@contract/callables';
import type { SpendingName } from '@services/pendingRequestService';

type RootRoute = PartialState<NavigationState<RootStackParamList>>['routes'][number];

function getResultRoute(response: CallableResponse<SpendingName>): RootRoute {
  if ('receipt' in response) {
    return { name: 'PaymentComplete', params: { receipt: response.receipt } };
  }
  if ('order' in response) return { name: 'ExchangeComplete', params: { order: response.order } };
  return { name: 'TreasureBox', params: { result: { prizePoints: response.prizePoints } } };
}

/** Opens the result screen with only Home beneath it, so that going back never reaches the form. */
export function createResultAction(response: CallableResponse<SpendingName>): CommonActions.Action {
  return CommonActions.reset({ index: 1, routes: [{ name: 'Tabs' }, getResultRoute(response)] });
}
