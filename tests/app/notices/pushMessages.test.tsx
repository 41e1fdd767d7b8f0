import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getHomeBalance, pressButton } from '../../support/app/screenActions';
import { submitSignIn } from '../../support/app/signInActions';
import { createMember, creditPoints } from '../../support/builders/members';
import { createNotice } from '../../support/builders/notices';
import { renderApp } from '../../support/renderApp';

const MESSAGE = { title: 'Points', body: 'You received 100 P.', link: 'machikagi://history' };

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('a message', () => {
  it('updates the balance while the app is open', async () => {
    const phone = await renderApp({ member });
    await creditPoints(member, 100);

    await phone.emitPush({ ...MESSAGE, wasTapped: false });

    expect(getHomeBalance()).toHaveAccessibleName('100 P');
  });

  it('shows as a toast that opens its link while the app is open', async () => {
    const phone = await renderApp({ member });
    await phone.emitPush({ ...MESSAGE, wasTapped: false });

    await pressButton(phone, /You received 100 P/);

    expect(phone.getRouteName()).toBe('History');
  });

  it('opens its screen when it is tapped', async () => {
    const phone = await renderApp({ member });

    await phone.emitPush({ ...MESSAGE, wasTapped: true });

    expect(phone.getRouteName()).toBe('History');
  });

  it('opens its notice from a cold start', async () => {
    const notice = await createNotice({ body: 'The road is closed.' });
    const launchMessage = { ...MESSAGE, link: `machikagi://notices/${notice.id}`, wasTapped: true };

    await renderApp({ member, device: { launchMessage } });

    expect(await screen.findByText('The road is closed.')).toBeOnTheScreen();
  });

  it('opens its screen above Home after the sign-in that it led to', async () => {
    const phone = await renderApp({ device: { launchMessage: { ...MESSAGE, wasTapped: true } } });

    await submitSignIn(phone, member);

    await phone.waitForRoute('History');
    await pressButton(phone, 'Back');
    expect(phone.getRouteName()).toBe('Home');
  });

  it.each(['https://example.jp/login', 'machikagi://unknown', null])(
    'opens nothing for link=%s',
    async (link) => {
      const phone = await renderApp({ member });

      await phone.emitPush({ ...MESSAGE, link, wasTapped: true });

      expect(phone.getRouteName()).toBe('Home');
      expect(Linking.openURL).not.toHaveBeenCalled();
    },
  );
});
