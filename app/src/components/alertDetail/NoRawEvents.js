import { Notice } from '../common/Notice';

export const NoRawEvents = ({ alert }) => (
  <Notice tone="grey" icon="file-tray-outline">
    {alert.notSent && alert.version === 0
      ? 'Its event appears here once the alert has been sent.'
      : 'Its raw events are no longer kept. The counts still include them.'}
  </Notice>
);
