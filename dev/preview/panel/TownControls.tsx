import { useEffect, useState, type ReactElement } from 'react';
import * as z from 'zod';

import { PAYMENT_LINK_PREFIX } from '@contract/links';

import { callAdmin } from '../../client/admin';
import { signInWithPassword } from '../../client/auth';
import { DEMO_SPOTS } from '../../demoTown/demoSpots';
import { DEMO_TOWN_CENTER } from '../../demoTown/townSettings';
import logins from '../../logins.json';
import type { Device, DeviceState } from '../../standIns/device';

const shopSchema = z.object({ name: z.string(), qrToken: z.string(), active: z.boolean() });
type Shop = z.infer<typeof shopSchema>;

const UNKNOWN_SHOP = { name: 'Not a member shop', qrToken: '000000000000' };
const FAR_AWAY = { lat: 35.6812, lng: 139.7671, accuracyM: 10 };

const POSITIONS: { name: string; position: DeviceState['position'] }[] = [
  ...DEMO_SPOTS.map(({ name, lat, lng }) => ({ name, position: { lat, lng, accuracyM: 10 } })),
  { name: 'Far from the town', position: FAR_AWAY },
  { name: 'Poor accuracy (300 m)', position: { ...DEMO_TOWN_CENTER, accuracyM: 300 } },
  { name: 'No position fix', position: 'unavailable' },
  { name: 'Location switched off', position: 'disabled' },
];

/** Only an operator can read the shops' codes. */
async function fetchShops(): Promise<Shop[]> {
  const page = await callAdmin(await signInWithPassword(logins.townOperator), 'GET', '/v1/shops');
  const { records } = z.object({ records: z.array(shopSchema) }).parse(page);
  return records
    .filter((shop) => shop.active)
    .sort((first, second) => first.name.localeCompare(second.name, 'ja'));
}

type Props = { device: Device };

export default function TownControls({ device }: Props): ReactElement {
  const [shops, setShops] = useState<Shop[]>([]);
  const [shopIndex, setShopIndex] = useState(0);
  const [positionIndex, setPositionIndex] = useState(0);
  const { qrToken } = shops[shopIndex] ?? UNKNOWN_SHOP;

  useEffect(() => void fetchShops().then(setShops), []);
  useEffect(
    () => device.store.setState({ position: POSITIONS[positionIndex]?.position }),
    [device, positionIndex],
  );

  return (
    <section>
      <h2>Around town</h2>
      <label>
        Shop
        <select value={shopIndex} onChange={(event) => setShopIndex(event.target.selectedIndex)}>
          {renderOptions([...shops, UNKNOWN_SHOP])}
        </select>
      </label>
      <div className="row">
        <span>
          <code>{qrToken}</code>
          <small>Open Pay first</small>
        </span>
        <button
          className="primary"
          onClick={() => device.scans.emit(PAYMENT_LINK_PREFIX + qrToken)}
        >
          Scan this code
        </button>
      </div>
      <label>
        Position
        <select
          value={positionIndex}
          onChange={(event) => setPositionIndex(event.target.selectedIndex)}
        >
          {renderOptions(POSITIONS)}
        </select>
      </label>
    </section>
  );
}

function renderOptions(items: { name: string }[]): ReactElement[] {
  return items.map(({ name }, index) => (
    <option key={index} value={index}>
      {name}
    </option>
  ));
}
