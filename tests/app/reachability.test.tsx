import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import OverlayProvider from '@/components/OverlayProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createNativeNetwork } from '@services/native/nativeNetwork';

// The real adapter and NetInfo's own JavaScript run here, on the preset's mock of the native module.
const nativeModule = Object.assign(NativeModules.RNCNetInfo, { configure: jest.fn() });

async function renderOverlay(nativeState) {
  nativeModule.getCurrentState.mockResolvedValue(nativeState);
  const network = createNativeNetwork();
  render(
    <ServicesContext value={{ network }}>
      <QueryClientProvider client={new QueryClient()}>
        <OverlayProvider />
      </QueryClientProvider>
    </ServicesContext>,
  );
  await act(() => network.refresh());
}

it('shows no overlay when connected with unknown reachability', async () => {
  await renderOverlay({ type: 'wifi', isConnected: true, isInternetReachable: null });

  expect(screen.queryByText('No connection')).toBeNull();
});

it('shows the overlay when the phone reports no connection', async () => {
  await renderOverlay({ type: 'none', isConnected: false, isInternetReachable: false });

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
