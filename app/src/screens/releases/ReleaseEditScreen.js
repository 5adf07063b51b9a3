import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { WithProject } from '../../components/common/WithProject';
import { ReleaseForm } from '../../components/releases/ReleaseForm';
import { createRelease, editRelease, useRelease } from '../../hooks/data/releases';

const BLANK_RELEASE = { version: '', targetDate: null, state: 'planned' };

/** Takes `{id}`, or for a new release nothing or `{projectId}`. */
export function ReleaseEditScreen({ route: { params = {} } }) {
  const query = useRelease(params.id);
  if (!params.id) {
    return (
      <WithProject title="New release" wantedId={params.projectId}>
        {(projectId) => (
          <ReleaseForm
            title="New release"
            release={{ ...BLANK_RELEASE, projectId }}
            onSave={createRelease}
          />
        )}
      </WithProject>
    );
  }
  if (!query.data) {
    return (
      <StackScreen title="Edit release">
        <NotLoaded query={query} what="This release" />
      </StackScreen>
    );
  }
  return (
    <ReleaseForm
      title="Edit release"
      release={query.data}
      onSave={(values, start) => editRelease(start, values)}
    />
  );
}
