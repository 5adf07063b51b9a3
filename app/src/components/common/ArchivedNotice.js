import { Notice } from './Notice';

export const ArchivedNotice = () => (
  <Notice tone="grey" icon="archive">
    This project is archived, so nothing in it can be changed.
  </Notice>
);
