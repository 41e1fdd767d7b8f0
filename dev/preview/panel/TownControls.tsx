import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';

import { coordinatesSchema } from '@contract/primitives';

import { callAdmin } from '../../client/admin';
import { signInWithPassword } from '../../client/auth';
import logins from '../../logins.json';
import type { Device, DeviceState } from '../../standIns/device';

const placeSchema = coordinatesSchema.extend({ name: z.string(), active: z.boolean() });
const shopSchema = placeSchema.extend({ qrToken: z.string() });
type Place = z.infer<typeof placeSchema>;

const UNKNOWN_QR_TOKEN = '000000000000';
const FAR_AWAY = { lat: 35.6812, lng: 139.7671, accuracyM: 10 };

/** Oldest first, as the town's operator sees them. */
function useRecords<Item>(path: string, itemSchema: z.ZodType<Item>): Item[] {
  const [records, setRecords] = useState<Item[]>([]);
  useEffect(() => {
    signInWithPassword(logins.townOperator)
      .then((operator) => callAdmin(operator, 'GET', path))
      .then((page) => z.object({ records: z.array(itemSchema) }).parse(page))
      .then((page) => setRecords(page.records.reverse()), console.warn);
  }, [path, itemSchema]);
  return records;
}

function getPositions(spots: Place[]): Record<string, DeviceState['position']> {
  return {
    'No position fix': 'unavailable',
    ...Object.fromEntries(spots.map(({ name, lat, lng }) => [name, { lat, lng, accuracyM: 10 }])),
    'Far from the town': FAR_AWAY,
    'Poor accuracy (300 m)': { ...(spots[0] ?? FAR_AWAY), accuracyM: 300 },
    'Location switched off': 'disabled',
  };
}

type Props = { device: Device };

export default function TownControls({ device }: Props): ReactElement {
  const shops = useRecords('/v1/shops', shopSchema).filter((shop) => shop.active);
  const positions = getPositions(useRecords('/v1/spots', placeSchema));
  const [selectedToken, setSelectedToken] = useState<string>();
  const qrToken = selectedToken ?? shops[0]?.qrToken ?? UNKNOWN_QR_TOKEN;

  return (
    <section>
      <h2>Around town</h2>
      <label>
        Shop
        <select value={qrToken} onChange={(event) => setSelectedToken(event.target.value)}>
          {shops.map((shop) => (
            <option key={shop.qrToken} value={shop.qrToken}>
              {shop.name}
            </option>
          ))}
          <option value={UNKNOWN_QR_TOKEN}>Not a member shop</option>
        </select>
      </label>
      <div className="row">
        <span>
          <code>{qrToken}</code>
          <small>Open Pay in the app first</small>
        </span>
        <button className="primary" onClick={() => device.scans.emit(`machikagi://pay/${qrToken}`)}>
          Scan this code
        </button>
      </div>
      <label>
        Position
        <select
          onChange={(event) => device.store.setState({ position: positions[event.target.value] })}
        >
          {Object.keys(positions).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
