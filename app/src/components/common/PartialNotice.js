import { Notice } from './Notice';

/** Stands with a list that `isPartial`. */
export const PartialNotice = () => (
  <Notice tone="grey" icon="cloud-offline-outline">
    This device holds only part of this list. The rest needs the server.
  </Notice>
);
