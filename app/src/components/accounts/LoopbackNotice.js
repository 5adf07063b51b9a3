import { isLoopback } from '../../../../rules/accounts';
import { useSignInOptions } from '../../hooks/data/signIn';
import { Notice } from '../common/Notice';

/** Warns that `what`, such as "this link", leads to an address that other devices cannot reach. */
export function LoopbackNotice({ what }) {
  const publicUrl = useSignInOptions().data?.publicUrl;
  if (!publicUrl || !isLoopback(publicUrl)) return null;
  return (
    <Notice icon="laptop-outline">
      Only the machine that runs Watchpost can open {what}. For other devices, set WATCHPOST_HOST
      and WATCHPOST_PUBLIC_URL, and restart the server.
    </Notice>
  );
}
