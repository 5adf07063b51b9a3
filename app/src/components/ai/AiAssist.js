import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { draftRequest } from '../../../../rules/ai';
import { useDraft } from '../../hooks/data/ai';
import { confirm } from '../../services/ui/confirm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorText, TextField } from '../common/Fields';
import { Row } from '../common/Layout';
import { fieldName } from '../sync/FieldValue';
import { DraftPreview } from './DraftPreview';

const EXAMPLES = {
  item: 'Checkout spins for ever on Safari',
  alert: 'Card payments are failing in Europe',
  metric: 'Uptime was 99.95% yesterday',
};

/** For a form's first values. The box is one of its fields, so that leaving asks about its text too. */
export const EMPTY_AI_BOX = { aiText: '' };

/** The fields whose content `values` would replace. What a blank form began with is no loss. */
const replacedFields = (form, values, isBlank) =>
  Object.keys(values).filter((name) => {
    const held = form.getValues(name);
    const isDefault = isBlank && held === form.formState.defaultValues[name];
    return held && held !== values[name] && !isDefault;
  });

const questionAbout = (fields) => ({
  title: 'Replace what is there?',
  message: `The draft replaces: ${fields.map(fieldName).join(', ').toLowerCase()}.`,
  action: 'Replace',
});

/**
 * Drafts a record of a `kind` from free text. It fills `form` with `valuesOf(draft)` only when the
 * user accepts the draft, so a late reply never overwrites anything.
 */
export function AiAssist({ form, kind, labels = [], valuesOf = (draft) => draft, isBlank = true }) {
  const { value: text, onChange: setText } = useController({
    control: form.control,
    name: 'aiText',
  }).field;
  const [textError, setTextError] = useState();
  const { ask, draft, busy, failure, discard } = useDraft(kind, labels);

  function submit() {
    const { data, error } = draftRequest.shape.text.safeParse(text);
    setTextError(error?.issues[0]);
    if (data) ask(data);
  }

  async function accept() {
    const values = valuesOf(draft);
    const replaced = replacedFields(form, values, isBlank);
    if (replaced.length > 0 && !(await confirm(questionAbout(replaced)))) return;
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
    discard();
  }

  return (
    <Card tone="blue" style={styles.card}>
      <TextField
        label="Describe it in your own words"
        placeholder={EXAMPLES[kind]}
        multiline
        value={text}
        onChange={setText}
        error={textError}
        style={styles.box}
      />
      {failure && <ErrorText error={failure} />}
      {draft ? (
        <>
          <DraftPreview kind={kind} draft={draft} />
          <Row wrap>
            <Button small label="Use this draft" icon="checkmark" onPress={accept} />
            <Button small kind="secondary" label="Discard draft" onPress={discard} />
          </Row>
        </>
      ) : (
        <Row>
          <Button
            small
            kind="secondary"
            label="AI assist"
            icon="sparkles"
            busy={busy}
            onPress={submit}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 14, gap: 10 }, box: { minHeight: 68 } });
