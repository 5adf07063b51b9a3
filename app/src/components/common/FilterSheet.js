import { useState } from 'react';
import { Button } from './Button';
import { ChipField } from './ChoiceFields';
import { TextField } from './Fields';
import { Sheet } from './Sheet';

/** Edits `value`, an object, through `groups`: `[{name, label, options, multiple}]`, typed if no options. */
export function FilterSheet({ groups, value, usual, onApply, onClose }) {
  const [draft, setDraft] = useState(value);
  function apply() {
    onApply(draft);
    onClose();
  }
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      action={<Button label="Reset" kind="plain" small onPress={() => setDraft(usual)} />}
      footer={<Button label="Apply filters" onPress={apply} />}
    >
      {groups.map(({ name, ...group }) =>
        group.options ? (
          <ChipField
            key={name}
            {...group}
            value={draft[name] ?? (group.multiple ? [] : undefined)}
            onChange={(chosen) => setDraft({ ...draft, [name]: chosen })}
          />
        ) : (
          <TextField
            key={name}
            {...group}
            autoCapitalize="none"
            autoCorrect={false}
            value={draft[name] ?? ''}
            onChange={(text) => setDraft({ ...draft, [name]: text })}
            onSubmitEditing={apply}
          />
        ),
      )}
    </Sheet>
  );
}
