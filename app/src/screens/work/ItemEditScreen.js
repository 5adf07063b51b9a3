import { useState } from 'react';
import { bugFromAlert } from '../../../../rules/bugFromAlert';
import { BLANK_ITEM, ITEM_TYPES } from '../../../../rules/items';
import { LENGTHS } from '../../../../rules/limits';
import { cut } from '../../../../rules/text';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { WithProject } from '../../components/common/WithProject';
import { ItemForm } from '../../components/work/ItemForm';
import { useLatestEvent } from '../../hooks/data/alertDetails';
import { useAlert } from '../../hooks/data/alerts';
import { addComment } from '../../hooks/data/comments';
import {
  createItem,
  editItem,
  SAVE_UNLINKED,
  typedTextOf,
  useItem,
  useLinkedBug,
  useRefusedItem,
} from '../../hooks/data/items';
import { useLastKnown } from '../../hooks/ui/useLastKnown';
import { useConnection } from '../../services/sync/connection';
import { showToast } from '../../services/ui/toast';

const Waiting = ({ title, ...notLoaded }) => (
  <StackScreen title={title}>
    <NotLoaded {...notLoaded} />
  </StackScreen>
);

function ExistingItem({ id }) {
  const query = useItem(id);
  const item = useLastKnown(query.data);
  if (!item) return <Waiting title="Edit" query={query} what="This item" />;
  const title = `Edit ${item.type}`;
  if (query.data) {
    return (
      <ItemForm title={title} item={item} onSave={(values, start) => editItem(start, values)} />
    );
  }
  return (
    <ItemForm
      title={title}
      item={item}
      saveLabel={`Save as a new ${item.type}`}
      onSave={createItem}
      notice={() => <Notice>This {item.type} is no longer there. Your text is kept.</Notice>}
    />
  );
}

function RefusedItem({ id }) {
  // It leaves the refused ones on Save, a moment before the screen goes.
  const [refused] = useState(useRefusedItem(id));
  if (!refused) return <ExistingItem id={id} />;
  return (
    <ItemForm
      title={`New ${refused.item.type}`}
      item={{ ...refused.item, id: undefined }}
      saveLabel="Send"
      onSave={(values) => refused.send({ ...values, alertId: refused.item.alertId })}
      notice={() => (
        <Notice tone="rose" icon="alert-circle">
          {refused.reason}
        </Notice>
      )}
    />
  );
}

function NewItem({ type, projectId: wantedId, releaseId = null, open }) {
  async function save(values) {
    const id = await createItem(values);
    showToast(`Added “${cut(values.title, 40)}”`, { label: 'Open', onPress: () => open(id) });
  }
  const blank = { ...BLANK_ITEM, ...(ITEM_TYPES.includes(type) && { type }), releaseId };
  return (
    <WithProject title="New item" wantedId={wantedId}>
      {(projectId) => <ItemForm title="New item" item={{ ...blank, projectId }} onSave={save} />}
    </WithProject>
  );
}

function BugFromAlert({ alertId, open }) {
  const query = useAlert(alertId);
  const alert = useLastKnown(query.data);
  // Set while the form is open if someone else gets there first.
  const linkedBug = useLinkedBug(alert);
  const latest = useLatestEvent(alertId);
  const isOnline = useConnection(({ online }) => online);
  // The form fills itself once, so it waits for the failing line while that can still come.
  const canCome = isOnline && !latest.data && !latest.error && alert?.version !== 0;
  const isSettled = useLastKnown(canCome ? undefined : true);
  if (!alert || !isSettled) return <Waiting title="New bug" query={query} what="This alert" />;

  const isTaken = Boolean(alert.linkedItemId);
  const comment = (values) => addComment(linkedBug, cut(typedTextOf(values), LENGTHS.comment.max));
  const showRival = (submit) => (
    <>
      <Notice action={{ label: 'Open the linked bug', onPress: () => open(linkedBug.id) }}>
        This alert already has a bug: “{linkedBug.title}”. Your text is kept.
      </Notice>
      <Button kind="secondary" label="Add my text as a comment" onPress={submit(comment)} />
    </>
  );
  return (
    <ItemForm
      title="New bug"
      item={{ ...bugFromAlert(alert, latest.data?.[0]), projectId: alert.projectId, alertId }}
      saveLabel={isTaken ? SAVE_UNLINKED : 'Save'}
      onSave={(values) =>
        createItem({ ...values, alertId: isTaken || !query.data ? null : alertId })
      }
      notice={isTaken && linkedBug ? showRival : undefined}
    />
  );
}

/** Takes `{id}`, `{unsentId}`, `{alertId}`, or any of `{type, projectId, releaseId}` for a new item. */
export function ItemEditScreen({ navigation, route: { params = {} } }) {
  const open = (id) => navigation.navigate('ItemDetail', { id });
  if (params.id) return <ExistingItem key={params.id} id={params.id} />;
  if (params.unsentId) return <RefusedItem id={params.unsentId} />;
  if (params.alertId) return <BugFromAlert alertId={params.alertId} open={open} />;
  return <NewItem {...params} open={open} />;
}
