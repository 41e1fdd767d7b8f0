import { useEffect, useState, type ReactElement } from 'react';

import { getStandInState } from '../../client/control';
import { createInitialState } from '../../functions/standInState';
import type { Device } from '../../standIns/device';
import { TEST_PUSH_MESSAGE } from '../../standIns/testPushMessage';

const POLL_INTERVAL_MS = 2000;
const MESSAGE_COUNT = 3;

function getNewestMessages<Message>(outbox: Message[]): Message[] {
  return outbox.slice(-MESSAGE_COUNT).reverse();
}

type Props = { device: Device };

export default function MessageControls({ device: { pushMessages } }: Props): ReactElement {
  const [{ smsOutbox, pushOutbox }, setServerState] = useState(createInitialState);
  useEffect(() => {
    const loadServerState = () => getStandInState().then(setServerState, console.warn);
    const timer = setInterval(loadServerState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>SMS outbox</h2>
      {smsOutbox.length === 0 && <p>Codes that the server sends appear here.</p>}
      {getNewestMessages(smsOutbox).map(({ phoneE164, text }, index) => (
        <div className="message" key={index}>
          {text}
          <small>{phoneE164}</small>
        </div>
      ))}
      <h2>Push</h2>
      {[TEST_PUSH_MESSAGE, ...getNewestMessages(pushOutbox)].map(({ title, body, link }, index) => (
        <div className="row" key={index}>
          <span>
            {title}
            <small>{body}</small>
          </span>
          <button onClick={() => pushMessages.emit({ title, body, link, wasTapped: false })}>
            Deliver
          </button>
          <button onClick={() => pushMessages.emit({ title, body, link, wasTapped: true })}>
            Open
          </button>
        </div>
      ))}
    </section>
  );
}
