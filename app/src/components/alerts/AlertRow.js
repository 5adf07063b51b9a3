import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { canApply } from '../../../../rules/alerts';
import { plural } from '../../../../rules/text';
import { ALERT_ACTION_LOOKS, ALERT_STATUS_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { triageWithUndo } from '../../hooks/alerts';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/workspaces';
import { lightHaptic } from '../../services/haptics';
import { formatAgo } from '../../utils/format';
import { ListCard } from '../common/Card';
import { Meta } from '../common/Facts';
import { Row } from '../common/Layout';
import { NotSentTag, Tag } from '../common/Tag';
import { Text } from '../common/Text';

export function AlertRow({ alert, onOpen }) {
  const swipeable = useRef(null);
  // On the web, the mouse-up that ends a swipe also counts as a press.
  const wasDragged = useRef(false);
  const project = useProject(alert.projectId);
  const now = useNow();
  const severity = SEVERITY_LOOKS[alert.severity];
  const underlay = (action) =>
    canApply(action, alert.status)
      ? () => (
          <Row style={styles.underlay}>
            <Tag {...ALERT_ACTION_LOOKS[action]} />
          </Row>
        )
      : undefined;

  function finishSwipe(direction) {
    lightHaptic();
    triageWithUndo(alert, direction === 'right' ? 'acknowledge' : 'resolve');
    swipeable.current.close();
  }

  return (
    <Swipeable
      key={alert.id}
      ref={swipeable}
      renderLeftActions={underlay('acknowledge')}
      renderRightActions={underlay('resolve')}
      onSwipeableOpenStartDrag={() => (wasDragged.current = true)}
      onSwipeableWillOpen={finishSwipe}
    >
      <ListCard
        tone={severity.tone}
        testID="alert-row"
        onPressIn={() => (wasDragged.current = false)}
        onPress={() => wasDragged.current || onOpen(alert)}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {alert.title}
        </Text>
        <Row wrap>
          <Tag {...severity} />
          {alert.status !== 'open' && <Tag {...ALERT_STATUS_LOOKS[alert.status]} />}
          <NotSentTag record={alert} />
          <Meta icon="cube-outline">{project?.name}</Meta>
          <Meta icon="pulse">{plural(alert.eventCount, 'event')}</Meta>
          <Meta icon="time-outline">{formatAgo(alert.lastSeen, now)}</Meta>
        </Row>
      </ListCard>
    </Swipeable>
  );
}

const styles = StyleSheet.create({ underlay: { paddingHorizontal: 16 } });
