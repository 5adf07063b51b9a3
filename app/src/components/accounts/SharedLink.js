import { CopyBlock } from '../common/CopyBlock';
import { QrCode } from '../common/QrCode';
import { Text } from '../common/Text';
import { LoopbackNotice } from './LoopbackNotice';

/** A link that is shown once, to scan or to copy. `what` names it, and the children explain it. */
export function SharedLink({ what, url, children }) {
  return (
    <>
      <Text color="secondary">{children}</Text>
      <LoopbackNotice what="this link" />
      <QrCode value={url} label={`${what} as a QR code`} />
      <CopyBlock what={what} text={url} />
    </>
  );
}
