import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/tokens';
import { describeEventTime } from '../../utils/alertFacts';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

/** Says which event the stack and context below are of. Its height holds when a `newer` one comes. */
export function ShownEvent({ event, newer, onShowNewer }) {
  return (
    <Row style={styles.row}>
      <Column grow gap={1}>
        <Text variant="label" color="secondary">
          {newer ? 'Earlier event' : 'Latest event'}
        </Text>
        <Text variant="small">{describeEventTime(event)}</Text>
      </Column>
      {newer && <Button small kind="secondary" label="Show latest" onPress={onShowNewer} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET } });
