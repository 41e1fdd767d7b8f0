import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Device, DeviceState } from '../../standIns/device';

const PERMISSION_STATES = ['granted', 'undetermined', 'denied', 'blocked'];

const CHOICES: { field: keyof DeviceState; label: string; values: string[] }[] = [
  {
    field: 'stepSource',
    label: 'Step source',
    values: ['dayTotal', 'foregroundOnly', 'unavailable'],
  },
  { field: 'cameraPermission', label: 'Camera', values: PERMISSION_STATES },
  { field: 'locationPermission', label: 'Location', values: PERMISSION_STATES },
  { field: 'pedometerPermission', label: 'Step count', values: PERMISSION_STATES },
  { field: 'pushPermission', label: 'Notifications', values: PERMISSION_STATES },
  { field: 'promptAnswer', label: 'Next prompt', values: ['granted', 'denied', 'blocked'] },
];

type Props = { device: Device };

export default function DeviceControls({ device: { store } }: Props): ReactElement {
  const state = useStore(store);

  return (
    <section>
      <h2>Phone</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={!state.isOnline}
          onChange={(event) => store.setState({ isOnline: !event.target.checked })}
        />
      </label>
      <label>
        {state.stepCount.toLocaleString('en')} steps
        <input
          type="range"
          max={12_000}
          step={100}
          value={state.stepCount}
          onChange={(event) => store.setState({ stepCount: event.target.valueAsNumber })}
        />
      </label>
      {CHOICES.map(({ field, label, values }) => (
        <label key={field}>
          {label}
          <select
            value={String(state[field])}
            onChange={(event) => store.setState({ [field]: event.target.value })}
          >
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
