import { getLocales } from 'expo-localization';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { createEmitter } from '@dev/standIns/device';

const appStates = createEmitter<string>();
const links = createEmitter<{ url: string }>();

/** React Native's Jest mocks of AppState and Linking never emit an event, so these replace them. */
export function setUpOperatingSystem({ language, launchLink }) {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => ({
    remove: type === 'change' ? appStates.subscribe(listener) : () => {},
  }));
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((_type, listener) => ({ remove: links.subscribe(listener) }));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchLink ?? null);
  jest.mocked(Linking.openSettings).mockReset().mockResolvedValue();
  jest
    .mocked(Linking.openURL)
    .mockReset()
    .mockImplementation(async (url) => {
      if (url.startsWith('machikagi://')) links.emit({ url });
    });
  jest.mocked(getLocales).mockReturnValue([{ languageCode: language, languageTag: language }]);
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  appStates.emit(state);
}

export function openLink(url: string) {
  links.emit({ url });
}

/** Android's back button. As on a phone, an open Modal takes the press before BackHandler does. */
export function pressBack(root) {
  if (Platform.OS !== 'android') throw new Error(`pressBack needs android, not ${Platform.OS}`);
  const topModal = root.findAll((element) => element.type === 'Modal').at(-1);
  if (topModal) topModal.props.onRequestClose?.();
  else DeviceEventEmitter.emit('hardwareBackPress');
}
