import { useState } from 'react';
import * as z from 'zod';
import { useAction } from '../../hooks/data/useAction';
import { linkIn, receiveLink } from '../../services/session/incomingLink';
import { Button } from '../common/Button';
import { FieldSheet } from './FieldSheet';

async function openPasted(text) {
  if (!receiveLink(linkIn(text)))
    throw new Error('That is no invite or sign-in link. Paste all of it');
}

export function PasteLinkSheet({ hint, onClose }) {
  return (
    <FieldSheet
      title="Open a link"
      label="Link"
      hint={hint}
      rule={z.string()}
      button="Open link"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      save={useAction(openPasted, { inline: true, onDone: onClose })}
      onClose={onClose}
    />
  );
}

export const WHERE_TO_GET_A_LINK =
  'A signed-in device makes a link under Settings, Devices. On the server, “watchpost sign-in-link” prints one.';

/** For a link that was copied rather than tapped. */
export function PasteLinkButton({ hint = WHERE_TO_GET_A_LINK, ...button }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="plain" {...button} onPress={() => setOpen(true)} />
      {isOpen && <PasteLinkSheet hint={hint} onClose={() => setOpen(false)} />}
    </>
  );
}
