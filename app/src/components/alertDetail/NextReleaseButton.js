import { isOffered } from '../../../../rules/alerts';
import { IN_NEXT_RELEASE, triageWithUndo } from '../../hooks/data/alerts';
import { Button } from '../common/Button';

/** Under the alert's releases, since a third row of pinned buttons would hide its stack. */
export function NextReleaseButton({ alert }) {
  if (!alert.lastRelease || !isOffered('resolve', alert, IN_NEXT_RELEASE)) return null;
  return (
    <Button
      small
      kind="secondary"
      icon="checkmark-done"
      label="Resolve in next release"
      onPress={() => triageWithUndo(alert, 'resolve', IN_NEXT_RELEASE)}
    />
  );
}
