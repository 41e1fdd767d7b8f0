import { useState, type ReactElement } from 'react';

import { signInWithPassword, type Login } from '../../client/auth';
import { startMemberSession } from '../../client/members';
import logins from '../../logins.json';

const MEMBER_LOGINS = [
  { login: logins.member, description: 'Starts with 500 P' },
  { login: logins.regular, description: 'Has a long history' },
  { login: logins.newcomer, description: 'Has nothing yet' },
];

type Props = { onSession: (customToken: string) => void };

export default function LoginControls({ onSession }: Props): ReactElement {
  const [errorText, setErrorText] = useState('');

  async function handleSignIn(login: Login): Promise<void> {
    setErrorText('');
    try {
      onSession((await startMemberSession(await signInWithPassword(login))).customToken);
    } catch (error) {
      setErrorText(String(error));
    }
  }

  return (
    <section>
      <h2>Test logins</h2>
      {MEMBER_LOGINS.map(({ login, description }) => (
        <div className="row" key={login.email}>
          <span>
            <code>{login.email}</code>
            <small>{description}</small>
          </span>
          <button aria-label={`Use ${login.email}`} onClick={() => handleSignIn(login)}>
            Use
          </button>
        </div>
      ))}
      <p>
        The password is <code>{logins.member.password}</code>.
      </p>
      {errorText && <p role="alert">{errorText}</p>}
    </section>
  );
}
