import type { NavigationState, PartialState } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/routes';
import type { CallableResponse } from '@contract/callables';
import type { SpendingName } from '@services/pendingRequestService';

type ResultState = PartialState<NavigationState<RootStackParamList>>;

function getResultRoute(response: CallableResponse<SpendingName>): ResultState['routes'][number] {
  if ('receipt' in response) {
    return { name: 'PaymentComplete', params: { receipt: response.receipt } };
  }
  if ('order' in response) return { name: 'ExchangeComplete', params: { order: response.order } };
  return { name: 'TreasureBox', params: { result: { prizePoints: response.prizePoints } } };
}

/** The result screen with only Home beneath it, so that going back can never reach the form. */
export function createResultState(response: CallableResponse<SpendingName>): ResultState {
  return { index: 1, routes: [{ name: 'Tabs' }, getResultRoute(response)] };
}
