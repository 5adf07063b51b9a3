import { StyleSheet } from 'react-native';
import { copyText } from '../../services/platform/clipboard';
import { useWriteQueue } from '../../services/sync/writeQueue';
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
import { choicesFor, isPassedStatus, typedText } from './writeChoices';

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

function BothValues({ write }) {
  const { problem, body } = write;
  const { field, theirs } = problem;
  return (
    <Column gap={8}>
      <Text color="secondary">
        Someone else changed this first.
        {isPassedStatus(write) && ' From there, it can only move on or go back to To do.'}
      </Text>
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
  const writes = useWriteQueue((queue) => queue.writes);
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
        {choicesFor(write, writes, navigate).map((choice) => (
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
