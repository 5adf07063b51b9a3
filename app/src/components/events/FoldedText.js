import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cut } from '../../../../rules/text';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

const LINES = 8;
const LENGTH = 320;

/** Text from an event, which may run to many screens: its start, and the rest on request. */
export function FoldedText({ text, ...look }) {
  const [isWhole, setWhole] = useState(false);
  const start = cut(text.split('\n', LINES).join('\n'), LENGTH);
  return (
    <View>
      <Text selectable {...look}>
        {isWhole ? text : start}
      </Text>
      {start !== text.trimEnd() && start !== text && (
        <Button
          small
          kind="plain"
          label={isWhole ? 'Show less' : 'Show all'}
          onPress={() => setWhole(!isWhole)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', marginLeft: -13 } });
