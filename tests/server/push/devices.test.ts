import { signInWithPassword } from '@dev/client/auth';
import { callFunction } from '@dev/client/callables';
import { startMemberSession } from '@dev/client/members';

import { createMember, creditPoints } from '../../support/builders/members';
import { createNotice, registerDevice } from '../../support/builders/notices';
import { createShop } from '../../support/builders/town';
import { deliverPushMessages } from '../../support/serverPush';

let member;

beforeEach(async () => {
  member = await createMember();
});

const disableCategory = (category) =>
  callFunction(member, 'updateNotificationSetting', { category, isEnabled: false });

const signInOnNewPhone = async () => startMemberSession(await signInWithPassword(member));

describe('registerDevice', () => {
  it("replaces the member's previous token", async () => {
    await registerDevice(member, { pushToken: 'old' });
    await registerDevice(member, { pushToken: 'new', platform: 'android' });

    await createNotice();

    expect(await deliverPushMessages()).toMatchObject([{ pushToken: 'new', platform: 'android' }]);
  });

  it("words messages in the phone's latest language", async () => {
    await registerDevice(member, { locale: 'en' });
    await registerDevice(member, { locale: 'ja' });

    await createNotice();

    expect(await deliverPushMessages()).toMatchObject([{ title: 'まちからのお知らせ' }]);
  });

  it('takes the token from its previous owner', async () => {
    await registerDevice(member, { pushToken: 'shared' });
    await registerDevice(await createMember(), { pushToken: 'shared' });

    await creditPoints(member, 100);

    expect(await deliverPushMessages()).toEqual([]);
  });

  it('leaves one owner when two members register a token at once', async () => {
    const members = [member, await createMember()];
    await Promise.all(members.map((caller) => registerDevice(caller, { pushToken: 'shared' })));

    await createNotice();

    expect(await deliverPushMessages()).toHaveLength(1);
  });

  it.each([
    ['an empty token', { pushToken: '' }],
    ['a token of 1,501 characters', { pushToken: 'x'.repeat(1_501) }],
    ['a token with a line break', { pushToken: 'a\nb' }],
    ['an unknown platform', { platform: 'web' }],
  ])('rejects %s', async (_description, fields) => {
    await expect(registerDevice(member, fields)).rejects.toMatchObject({ reason: 'invalid_input' });
  });

  it('sends nothing to a phone that has signed out', async () => {
    await registerDevice(member);
    await callFunction(member, 'endSession', {});

    await createNotice();

    expect(await deliverPushMessages()).toEqual([]);
  });

  it('sends nothing to the previous phone', async () => {
    await registerDevice(member);
    await signInOnNewPhone();

    await createNotice();

    expect(await deliverPushMessages()).toEqual([]);
  });
});

describe('notification settings', () => {
  it('start with every category on', async () => {
    expect(await callFunction(member, 'getNotificationSettings', {})).toEqual({
      settings: { town: true, shops: true, points: true },
    });
  });

  it('survive a change of phone', async () => {
    await disableCategory('town');
    await disableCategory('shops');

    expect(await callFunction(await signInOnNewPhone(), 'getNotificationSettings', {})).toEqual({
      settings: { town: false, shops: false, points: true },
    });
  });

  it("do not affect another member's messages", async () => {
    await registerDevice(member);
    await registerDevice(await createMember(), { pushToken: 'other' });
    await disableCategory('town');

    await createNotice();

    expect(await deliverPushMessages()).toMatchObject([{ pushToken: 'other' }]);
  });

  it.each([
    ['town', ['shops', 'points']],
    ['shops', ['town', 'points']],
    ['points', ['town', 'shops']],
  ])('hold back only the category %s', async (category, expectedCategories) => {
    await registerDevice(member);
    await disableCategory(category);

    const townNotice = await createNotice();
    const shopNotice = await createNotice({ shopId: (await createShop()).id });
    await creditPoints(member, 100);

    const links = {
      town: `machikagi://notices/${townNotice.id}`,
      shops: `machikagi://notices/${shopNotice.id}`,
      points: 'machikagi://history',
    };
    expect((await deliverPushMessages()).map(({ link }) => link)).toEqual(
      expectedCategories.map((expectedCategory) => links[expectedCategory]),
    );
  });
});
