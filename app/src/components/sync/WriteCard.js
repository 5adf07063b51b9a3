import { StyleSheet } from 'react-native';
import { copyText } from '../../services/platform/clipboard';
import { isRefused } from '../../services/sync/queue/plans';
import { cancelWrite, resendWrite } from '../../services/sync/writeQueue';
import { confirm } from '../../services/ui/confirm';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatMoment } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { fieldName, FieldValue } from './FieldValue';

const TYPED_FIELDS = ['title', 'description', 'stepsToReproduce', 'body'];

/** What the user would have to type again. Of a conflict, that is its one field. */
function typedText({ problem, text, body }) {
  const typed = TYPED_FIELDS.map((field) => body?.changes?.[field]).filter(Boolean);
  return (problem?.field ? typed[0] : text || typed.join('\n\n')) || null;
}

function Inset({ label, children }) {
  const { colors } = useTheme();
  return (
    <Column gap={6} style={[styles.inset, { backgroundColor: colors.inset }]}>
      {label && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
    </Column>
  );
}

function BothValues({ write: { problem, body } }) {
  const { field, theirs } = problem;
  return (
    <Column gap={8}>
      <Text color="secondary">Someone else changed this first.</Text>
      <Inset label={`${fieldName(field)} now`}>
        <FieldValue field={field} value={theirs} />
      </Inset>
      <Inset label={`Your ${fieldName(field)}`}>
        <FieldValue field={field} value={body.changes[field]} />
      </Inset>
    </Column>
  );
}

function Contents({ write: { text, body } }) {
  if (body?.changes) {
    return Object.entries(body.changes).map(([field, value]) => (
      <Inset key={field} label={fieldName(field)}>
        <FieldValue field={field} value={value} />
      </Inset>
    ));
  }
  return text ? (
    <Inset>
      <Text selectable>{text}</Text>
    </Inset>
  ) : null;
}

async function discard(write) {
  const question = {
    title: 'Discard this change?',
    message: 'It will not be sent, and what you typed will be gone from this device.',
    action: 'Discard',
    danger: true,
  };
  if (!typedText(write) || (await confirm(question))) await cancelWrite(write.id);
}

function choicesFor(write) {
  const resend = () => resendWrite(write.id);
  const discarding = { label: 'Discard', kind: 'secondary', onPress: () => discard(write) };
  if (!write.problem) return [discarding];
  if (isRefused(write)) return [discarding, { label: 'Retry', onPress: resend }];
  const keeping = { label: 'Keep theirs', kind: 'secondary', onPress: () => cancelWrite(write.id) };
  const reapplying = { label: write.reapplyLabel ?? 'Reapply', onPress: resend };
  return [write.problem.field ? keeping : discarding, reapplying];
}

function Reason({ problem: { type, message, reply }, navigate }) {
  const openBug = reply.linkedItemId && {
    label: 'Open the linked bug',
    onPress: () => navigate('ItemDetail', { id: reply.linkedItemId }),
  };
  return (
    <Notice tone={type === 'refused' ? 'rose' : 'amber'} icon="alert-circle" action={openBug}>
      {message}
    </Notice>
  );
}

/** A write that has not reached the server: what it holds, why, and what can be done about it. */
export function WriteCard({ write, navigate }) {
  const { label, queuedAt, problem } = write;
  const text = typedText(write);
  return (
    <Card testID="unsent-write" style={styles.card}>
      <Row>
        <Column grow gap={2}>
          <Text variant="rowTitle">{label}</Text>
          <Text variant="meta" color="secondary">
            {formatMoment(queuedAt)}
          </Text>
        </Column>
        {text && (
          <IconButton
            icon="copy-outline"
            label="Copy your text"
            color="secondary"
            onPress={() => copyText(text, 'Your text')}
          />
        )}
      </Row>
      {problem?.message && <Reason problem={problem} navigate={navigate} />}
      {problem?.field ? <BothValues write={write} /> : <Contents write={write} />}
      <Row gap={10} wrap>
        {choicesFor(write).map((choice) => (
          <Button key={choice.label} small {...choice} style={styles.choice} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 12 },
  inset: { padding: 12, borderRadius: RADIUS.field },
  choice: { flexGrow: 1, flexBasis: 100 },
});
