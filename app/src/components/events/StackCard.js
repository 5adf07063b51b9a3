import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../../../rules/text';
import { copyText } from '../../services/platform/clipboard';
import { useTheme } from '../../theme/useTheme';
import { headingOf, stackText } from '../../utils/stacks';
import { Button } from '../common/Button';
import { Card, SectionLabel } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { FoldedText } from './FoldedText';
import { MissingMap } from './MissingMap';
import { StackFrame } from './StackFrame';

const FRAMES_AT_FIRST = 6;

/** The app's own frames. The rest unfold into their true places between them. */
function Frames({ frames, opensTop }) {
  const { colors } = useTheme();
  const [showsAll, setShowsAll] = useState(false);
  const own = frames.filter(({ inApp }) => inApp);
  const leading = (own.length > 0 ? own : frames).slice(0, FRAMES_AT_FIRST);
  const folded = frames.length - leading.length;
  const kind = own.length > FRAMES_AT_FIRST || own.length === 0 ? 'more frame' : 'library frame';
  return (
    <>
      {frames.map(
        (frame, index) =>
          (showsAll || leading.includes(frame)) && (
            <StackFrame key={index} frame={frame} startsOpen={opensTop && frame === leading[0]} />
          ),
      )}
      {folded > 0 && (
        <Button
          small
          kind="plain"
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          label={showsAll ? 'Show fewer frames' : `Show ${plural(folded, kind)}`}
          onPress={() => setShowsAll(!showsAll)}
          style={[styles.ruled, { borderColor: colors.border }]}
        />
      )}
    </>
  );
}

function Exception({ exception, isCause, hasHeading }) {
  const { colors } = useTheme();
  return (
    <View>
      {hasHeading && (
        <Column gap={4} style={[styles.heading, styles.ruled, { borderColor: colors.border }]}>
          {isCause && (
            <Text variant="label" tone="amber">
              Caused by
            </Text>
          )}
          <FoldedText variant="chip" text={headingOf(exception)} />
        </Column>
      )}
      <Frames frames={exception.frames} opensTop={!isCause} />
    </View>
  );
}

/** What was thrown, and then each cause. `known` is a heading that the screen shows already. */
export function StackCard({ event, known }) {
  const { stack, exceptions } = event;
  const isStructured = exceptions.length > 1 || exceptions[0]?.frames.length > 0;
  if (!isStructured && !stack) return null;
  const copy = (
    <IconButton
      icon="copy-outline"
      color="secondary"
      label="Copy stack"
      onPress={() => copyText(stackText(event), 'Stack')}
    />
  );
  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <SectionLabel action={copy}>Stack</SectionLabel>
      </View>
      <MissingMap exceptions={exceptions} />
      {isStructured ? (
        exceptions.map((exception, index) => (
          <Exception
            key={index}
            exception={exception}
            isCause={index > 0}
            hasHeading={index > 0 || !['', known].includes(headingOf(exception))}
          />
        ))
      ) : (
        <View style={styles.text}>
          <FoldedText variant="code" text={stack} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  title: { paddingLeft: 20, paddingRight: 6, paddingVertical: 2 },
  heading: { paddingHorizontal: 20, paddingVertical: 12 },
  ruled: { borderTopWidth: 1 },
  text: { padding: 20, paddingTop: 0 },
});
