import { createAdvert, createSpot, disableQuest } from '../../support/builders/quests';
import { callAsTown } from '../../support/builders/town';

it('gives a spot a radius of 100 m by default', async () => {
  expect(await createSpot()).toMatchObject({ radiusM: 100, active: true });
});

it("keeps a spot's radius when another field changes", async () => {
  const spot = await createSpot({ radiusM: 250 });

  const changedSpot = await callAsTown('PATCH', `/v1/spots/${spot.id}`, { name: 'Library' });

  expect(changedSpot).toMatchObject({ name: 'Library', radiusM: 250 });
});

it.each([
  ['radiusM', 9],
  ['radiusM', 5_001],
  ['lat', 137.8955],
])('refuses a spot with %s=%p', async (field, value) => {
  await expect(createSpot({ [field]: value })).rejects.toMatchObject({ status: 400, field });
});

it.each([
  ['videoUrl', 'ftp://media.example.jp/advert.mp4'],
  ['videoUrl', 'advert.mp4'],
  ['durationSeconds', 0],
  ['durationSeconds', 301],
])('refuses an advert with %s=%p', async (field, value) => {
  await expect(createAdvert({ [field]: value })).rejects.toMatchObject({ status: 400, field });
});

it('switches one quest off without changing the others', async () => {
  await disableQuest('video');

  await disableQuest('town');

  expect(await callAsTown('GET', '/v1/quests')).toEqual({
    video: false,
    health: true,
    town: false,
  });
});

it('refuses an unknown quest', async () => {
  await expect(disableQuest('walk')).rejects.toMatchObject({ status: 400, field: 'walk' });
});
