import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isOffered } from '../../../../rules/alerts';
import { ALERT_ACTION_LOOKS } from '../../config/alertLooks';
import { editAlert, triageAlert, triageWithUndo } from '../../hooks/data/alerts';
import { useIsSolo } from '../../hooks/data/workspaces';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { lightHaptic } from '../../services/platform/haptics';
import { AssignSheet } from '../alerts/AssignSheet';
import { MuteSheet } from '../alerts/MuteSheet';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

const CREATE_BUG = 'Create bug from alert';

// By how many buttons share its row, where a narrow screen counts as one more.
const SHORTER_LABELS = { 3: 'Create bug', 4: 'Bug' };

/** Mute or unmute, take back an acknowledgement, assign, and the way to a bug. */
export function LesserActions({ alert, hasBug }) {
  const navigation = useNavigation();
  const isSolo = useIsSolo();
  const isNarrow = useIsNarrow();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const buttons = [
    isOffered('mute', alert) && { label: 'Mute', onPress: () => setSheet('mute') },
    isOffered('unmute', alert) && { label: 'Unmute', onPress: () => triageAlert(alert, 'unmute') },
    alert.status === 'acknowledged' && {
      label: 'Reopen',
      onPress: () => triageAlert(alert, 'reopen'),
    },
    !isSolo && { label: 'Assign', onPress: () => setSheet('assign') },
  ].filter(Boolean);
  if (!hasBug) {
    buttons.push({
      label: SHORTER_LABELS[buttons.length + Number(isNarrow)] ?? CREATE_BUG,
      'aria-label': CREATE_BUG,
      onPress: () => navigation.navigate('ItemEdit', { alertId: alert.id }),
    });
  }
  if (buttons.length === 0) return null;
  return (
    <Row wrap>
      {buttons.map((button) => (
        <Button key={button.label} small kind="secondary" style={styles.button} {...button} />
      ))}
      {sheet === 'mute' && (
        <MuteSheet onChoose={(length) => triageAlert(alert, 'mute', length)} onClose={close} />
      )}
      {sheet === 'assign' && (
        <AssignSheet
          value={alert.assigneeId ?? null}
          onChoose={(assigneeId) => editAlert(alert, { assigneeId })}
          onClose={close}
        />
      )}
    </Row>
  );
}

/** Neither button moves when the other is used, so that a double tap cannot resolve by accident. */
export function MainActions({ alert }) {
  const mayAcknowledge = isOffered('acknowledge', alert);
  const isAcknowledged = !mayAcknowledge && alert.status === 'acknowledged';
  const { acknowledge, resolve, reopen } = ALERT_ACTION_LOOKS;
  const press = (triage, action) => () => {
    lightHaptic();
    triage(alert, action);
  };
  if (alert.status === 'resolved') {
    return (
      <Button
        label={reopen.label}
        icon={reopen.icon}
        kind="secondary"
        onPress={press(triageAlert, 'reopen')}
      />
    );
  }
  return (
    <Row>
      <Button
        label={isAcknowledged ? acknowledge.done : acknowledge.label}
        done={isAcknowledged}
        icon={acknowledge.icon}
        kind={mayAcknowledge ? 'primary' : 'secondary'}
        disabled={!mayAcknowledge && !isAcknowledged}
        onPress={press(triageAlert, 'acknowledge')}
        style={styles.acknowledge}
      />
      <Button
        label={resolve.label}
        kind={mayAcknowledge ? 'secondary' : 'primary'}
        onPress={press(triageWithUndo, 'resolve')}
        style={styles.resolve}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  acknowledge: { flex: 5 },
  resolve: { flex: 3 },
});
