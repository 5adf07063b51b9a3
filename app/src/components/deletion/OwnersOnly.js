import { EmptyState } from '../common/States';

/** For a link that leads someone else to a screen of the owner's. */
export const OwnersOnly = () => (
  <EmptyState
    icon="lock-closed-outline"
    title="Only for the owner"
    message="This is gone, or belongs to a workspace that you do not own."
  />
);
