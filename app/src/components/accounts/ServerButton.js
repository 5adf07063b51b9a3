import { useState } from 'react';
import { serverAddress } from '../../../../rules/accounts';
import { useChangeServer, useServerUrl } from '../../hooks/data/signIn';
import { Button } from '../common/Button';
import { FieldSheet } from './FieldSheet';

export const hostOf = (url) => url.replace(/^https?:\/\//, '');

function ServerSheet({ onClose }) {
  return (
    <FieldSheet
      title="Your team’s server"
      label="Server address"
      placeholder="watchpost.example.com"
      rule={serverAddress}
      value={useServerUrl()}
      button="Connect"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      save={useChangeServer(onClose)}
      onClose={onClose}
    />
  );
}

/** Shows which server the app talks to, and changes it. */
export function ServerButton() {
  const serverUrl = useServerUrl();
  const [isOpen, setOpen] = useState(false);
  const look = serverUrl
    ? { kind: 'plain', small: true, label: `Server: ${hostOf(serverUrl)}` }
    : { label: 'Choose your server' };
  return (
    <>
      <Button icon="server-outline" {...look} onPress={() => setOpen(true)} />
      {isOpen && <ServerSheet onClose={() => setOpen(false)} />}
    </>
  );
}
