import { StyleSheet } from 'react-native';
import { isMinified } from '../../utils/stacks';
import { Text } from '../common/Text';

/** Says why a minified stack is not readable. Nothing for any other. */
export function MissingMap({ exceptions }) {
  const frames = exceptions.flatMap((exception) => exception.frames);
  const minified = frames.filter(isMinified);
  // Beside frames that were mapped, one with no debug id is most often another site's script.
  const culprit =
    minified.find(({ debugId }) => debugId) ??
    (!frames.some(({ mapped }) => mapped) && minified[0]);
  if (!culprit) return null;
  return (
    <Text variant="small" tone="amber" selectable style={styles.line}>
      {culprit.debugId
        ? `Minified: no source map was uploaded with the debug id ${culprit.debugId}.`
        : 'Minified: this build has no debug id to find its source map by. Connect shows how to add one.'}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 20, paddingBottom: 12 } });
