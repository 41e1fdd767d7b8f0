import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
} from 'react-native';

import { enterAmount, payAmount, scanShop } from '../support/app/payActions';
import { getButton } from '../support/app/screenActions';
import { createMember } from '../support/builders/members';
import { createShop } from '../support/builders/town';
import { renderApp } from '../support/renderApp';

// Jest computes no layout, so these tests check the structure that keeps a control in view.
const WINDOW = { width: 320, height: 568, scale: 2, fontScale: 2 };
const KEYBOARD_HEIGHT = 260;

beforeAll(() => Dimensions.set({ window: WINDOW, screen: WINDOW }));

function findAncestor(element, type) {
  if (!element.parent) return null;
  return element.parent.type === type ? element.parent : findAncestor(element.parent, type);
}

describe('with the keyboard open', () => {
  /** Returns the native view that `KeyboardAvoidingView` renders around `element`. */
  function getAvoidingView(element) {
    return findAncestor(element, KeyboardAvoidingView).findByType('View');
  }

  async function showKeyboard(avoidingView) {
    const layout = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
    const endCoordinates = { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
    await act(async () => {
      fireEvent(avoidingView, 'layout', { nativeEvent: { layout }, persist() {} });
      const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
      DeviceEventEmitter.emit(eventName, { endCoordinates });
    });
  }

  it('scrolls the sign-in button in the area above the keyboard', async () => {
    await renderApp();
    const avoidingView = getAvoidingView(findAncestor(getButton('Sign in'), ScrollView));

    await showKeyboard(avoidingView);

    expect(avoidingView).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  it("raises the shop code's submit button above the keyboard", async () => {
    const phone = await renderApp({ member: await createMember() });
    await phone.navigate('ShopCodeEntry');
    const avoidingView = getAvoidingView(getButton('Next'));

    await showKeyboard(avoidingView);

    expect(avoidingView).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });
});

describe('with 200% text, 100,000 P and a 40-character shop name', () => {
  const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ member: await createMember({ points: 100_000 }) });
    await scanShop(phone, await createShop({ name: '店'.repeat(40) }));
  });

  it('fits the amount on one line and keeps Confirm out of the scrolling area', () => {
    enterAmount(100_000);

    const amount = within(screen.getByTestId('amount')).getByLabelText('100,000 P');
    expect(amount.props).toMatchObject(SINGLE_LINE_PROPS);
    expect(findAncestor(getButton('Confirm'), ScrollView)).toBeNull();
  });

  it('fits the paid amount on one line and keeps Done out of the scrolling area', async () => {
    await payAmount(phone, 100_000);

    await phone.waitForRoute('PaymentComplete');
    expect(screen.getByLabelText('100,000 P').props).toMatchObject(SINGLE_LINE_PROPS);
    expect(findAncestor(getButton('Done'), ScrollView)).toBeNull();
  });
});
