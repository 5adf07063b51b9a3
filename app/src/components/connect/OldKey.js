import { useNavigation } from '@react-navigation/native';
import { useConnection } from '../../hooks/data/connect';
import { useEndOldKeys } from '../../hooks/data/projects';
import { useCan } from '../../hooks/data/workspaces';
import { useNow } from '../../hooks/ui/useNow';
import { formatAgo, formatMoment } from '../../utils/format';
import { Notice } from '../common/Notice';

/** While a rotation has left the old key working. */
export function OldKeyNotice({ project: { id, oldKeysUntil }, usedAt }) {
  const now = useNow();
  const canEnd = useCan('manageProjects');
  const end = useEndOldKeys(id);
  if (!(Date.parse(oldKeysUntil) > now)) return null;
  return (
    <Notice
      icon="key-outline"
      action={canEnd ? { label: 'End it now', onPress: end.run } : undefined}
    >
      The old key works until {formatMoment(oldKeysUntil)}.{' '}
      {usedAt
        ? `It was last used ${formatAgo(usedAt, now)}.`
        : 'Nothing has used it since the rotation.'}
    </Notice>
  );
}

export const isCutOff = ({ oldKeyRefusedAt, oldKeysUntil }, lastEventAt) =>
  Boolean(oldKeyRefusedAt) && !(lastEventAt > oldKeysUntil);

function CutOff({ project }) {
  const { navigate } = useNavigation();
  // A listed project's last event is not kept current.
  const { lastEventAt } = useConnection(project.id).data ?? project;
  if (!isCutOff(project, lastEventAt)) return null;
  const action = {
    label: 'Connect',
    onPress: () => navigate('Connect', { projectId: project.id }),
  };
  return (
    <Notice tone="rose" icon="warning" action={action}>
      Events for {project.name} are being refused, because they come with an old key.
    </Notice>
  );
}

/** From the first refusal of an ended key until an event gets through, as silence looks healthy. */
export const CutOffNotice = ({ project }) =>
  isCutOff(project, project.lastEventAt) && <CutOff project={project} />;
