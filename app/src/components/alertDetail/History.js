import { deleteNote, useAlertHistory } from '../../hooks/data/alertDetails';
import { useMemberName, useProfile, useSignature } from '../../hooks/data/workspaces';
import { confirm } from '../../services/ui/confirm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { Timeline } from '../common/Timeline';
import { describeEntry } from './describeEntry';

function DeleteNoteButton({ note }) {
  async function remove() {
    const message = 'It is removed for the whole team.';
    const question = { title: 'Delete your note?', message, action: 'Delete', danger: true };
    if (await confirm(question)) await deleteNote(note);
  }
  return <IconButton icon="trash-outline" color="secondary" label="Delete note" onPress={remove} />;
}

export function History({ alert, isReadOnly }) {
  const history = useAlertHistory(alert.id);
  const nameOf = useMemberName();
  const signatureOf = useSignature();
  const ownId = useProfile()?.id;
  const entries = history.data?.map((entry) => ({
    ...describeEntry({ ...entry, actorName: signatureOf(entry.actorId, entry.actorName) }, nameOf),
    action: entry.kind === 'note' && entry.actorId === ownId && !isReadOnly && (
      <DeleteNoteButton note={entry} />
    ),
  }));
  return (
    <Card title="History">
      {entries ? <Timeline entries={entries} /> : <SectionNotLoaded query={history} />}
      {history.hasMore && (
        <Button small kind="secondary" label="Show earlier" onPress={history.loadMore} />
      )}
    </Card>
  );
}
