import { callUnchecked } from '@dev/client/callables';

import { callAsTown, updateSettings } from '../../support/builders/town';

it('keeps earlier changes when another setting changes', async () => {
  await updateSettings({ name: 'かぎの森町' });

  await updateSettings({ yenPerPoint: 200 });

  expect(await callAsTown('GET', '/v1/settings')).toMatchObject({
    name: 'かぎの森町',
    yenPerPoint: 200,
  });
});

it('rejects a terms address that is not HTTPS', async () => {
  await expect(updateSettings({ termsUrl: 'tel:110' })).rejects.toMatchObject({
    status: 400,
    field: 'termsUrl',
  });
});

it('shows a signed-out caller only the public settings', async () => {
  await updateSettings({ name: 'かぎの森町', termsUrl: 'https://example.jp/terms' });

  expect((await callUnchecked(null, 'getTown', {})).town).toEqual({
    name: 'かぎの森町',
    mapCenter: null,
    contactName: '',
    contactPhone: '',
    contactEmail: '',
    contactHours: '',
    termsUrl: 'https://example.jp/terms',
  });
});
