import { useState } from 'react';
import { foldCase, oneLine } from '../../../../rules/text';
import { useDeleteByName } from '../../hooks/data/deletion';
import { Button } from '../common/Button';
import { ErrorText, TextField } from '../common/Fields';

/** Asks for a workspace's or a project's name, and then deletes it. */
export function DeleteByName({ kind, record, onDone }) {
  const [typed, setTyped] = useState('');
  const [mismatch, setMismatch] = useState();
  const deletion = useDeleteByName(kind, record, onDone);

  function submit() {
    const matches = foldCase(oneLine(typed)) === foldCase(record.name);
    setMismatch(matches ? undefined : { message: `Type “${record.name}” to delete it` });
    if (matches) deletion.run();
  }

  return (
    <>
      <TextField
        label={`Name of the ${kind}`}
        hint={`Type “${record.name}” to confirm. This cannot be undone.`}
        value={typed}
        onChange={setTyped}
        error={mismatch}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ErrorText error={deletion.error} />
      <Button
        label={`Delete ${kind}`}
        kind="danger"
        icon="trash-outline"
        busy={deletion.busy}
        onPress={submit}
      />
    </>
  );
}
