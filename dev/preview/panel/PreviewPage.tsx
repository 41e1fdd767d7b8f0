import { useRef, useState, type ReactElement } from 'react';

import type { Device } from '../../standIns/device';
import { updateLaunchOptions, type LaunchOptions } from '../phone/previewPhone';
import DeviceControls from './DeviceControls';
import LoginControls from './LoginControls';
import MessageControls from './MessageControls';
import TownControls from './TownControls';

const FRAME_SIZES = { '390': { width: 390, height: 844 }, '320': { width: 320, height: 568 } };

export default function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<Device>();
  const [isSmall, setIsSmall] = useState(false);

  function restartApp(changes: LaunchOptions = {}): void {
    updateLaunchOptions(changes);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main className="preview">
      <div className="frame" style={FRAME_SIZES[isSmall ? '320' : '390']}>
        <iframe
          ref={frameRef}
          title="Machikagi"
          src="/"
          allow="autoplay; screen-wake-lock"
          onLoad={(event) => setDevice(event.currentTarget.contentWindow?.previewPhone.device)}
        />
      </div>
      <aside className="panel">
        <header>
          <h1>Machikagi preview</h1>
          <p>These controls stand in for the phone&apos;s hardware and for the town around it.</p>
          <div className="row">
            <button onClick={() => restartApp()}>Restart the app</button>
            <button onClick={() => setIsSmall(!isSmall)} aria-pressed={isSmall}>
              Small phone
            </button>
          </div>
        </header>
        <LoginControls onSession={(customToken) => restartApp({ customToken })} />
        {device && (
          <>
            <TownControls device={device} />
            <DeviceControls device={device} />
            <MessageControls device={device} />
          </>
        )}
      </aside>
    </main>
  );
}
