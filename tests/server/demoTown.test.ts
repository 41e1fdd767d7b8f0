import { callFunction } from '@dev/client/callables';
import { seedDemoTown } from '@dev/demoTown/seedDemoTown';

it("gives the README's test login 500 P", async () => {
  const { member } = await seedDemoTown();

  expect((await callFunction(member, 'getHome', {})).wallet.points).toBe(500);
});
