import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AI_UNAVAILABLE, draftRequest } from '../../../../rules/ai';
import { useDraft } from '../../hooks/data/ai';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorText, TextField } from '../common/Fields';
import { Row } from '../common/Layout';
import { DraftPreview } from './DraftPreview';

const EXAMPLES = {
  item: 'Checkout spins for ever on Safari',
  alert: 'Card payments are failing in Europe',
  metric: 'Uptime was 99.95% yesterday',
};

/**
 * Drafts a record of a `kind` from free text. `onDraft` is called only when the user accepts the
 * draft, so a late reply never overwrites the form.
 */
export function AiAssist({ kind, labels = [], onDraft }) {
  const [text, setText] = useState('');
  const [textError, setTextError] = useState();
  const { ask, draft, busy, failed, discard } = useDraft(kind, labels);

  function submit() {
    const { data, error } = draftRequest.shape.text.safeParse(text);
    setTextError(error?.issues[0]);
    if (data) ask(data);
  }

  function accept() {
    onDraft(draft);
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
      {failed && <ErrorText error={{ message: AI_UNAVAILABLE }} />}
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
