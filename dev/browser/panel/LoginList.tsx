import {useState} from 'react';

import accounts from '../../accounts.json';
import {switchAccount} from '../switch-account';

export function LoginList() {
  const [errorMessage, setErrorMessage] = useState('');
  const signIn = (login: typeof accounts.admin) => {
    setErrorMessage('');
    switchAccount(login).catch((error: Error) =>
      setErrorMessage(`Refused: ${error.message}`),
    );
  };
  return (
    <ul>
      {Object.entries(accounts).map(([name, login]) => (
        <li key={name}>
          <button onClick={() => signIn(login)}>
            {name.replace('retailer_', '').replaceAll('_', ' ')}
          </button>
          {login.mobile} · {login.password} · {login.pin}
        </li>
      ))}
      {errorMessage && <li>{errorMessage}</li>}
    </ul>
  );
}
