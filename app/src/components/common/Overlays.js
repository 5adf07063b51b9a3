import { StyleSheet, View } from 'react-native';
import { useQuestion } from '../../services/ui/confirm';
import { useIsTopLayer } from '../../services/ui/layers';
import { useToast } from '../../services/ui/toast';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Layout';
import { PatientModal } from './PatientModal';
import { LastTapGuard } from './TapGuard';
import { Text } from './Text';
import { Toast } from './Toast';

/** Shows what `showToast` was given. */
export function ToastHost({ layer }) {
  const isOnTop = useIsTopLayer(layer);
  const toast = useToast((state) => state.toast);
  return isOnTop && toast && <Toast key={toast.id} {...toast} />;
}

/** Asks what `confirm` was given. */
export function QuestionHost({ layer }) {
  const isOnTop = useIsTopLayer(layer);
  const { colors } = useTheme();
  const question = useQuestion((state) => state.question);
  if (!isOnTop || !question) return null;
  const { title, message, action, danger, answer } = question;
  return (
    <PatientModal
      transparent
      statusBarTranslucent
      onRequestClose={() => answer(false)}
      aria-label={title}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card style={styles.dialog}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
          <Row gap={10} wrap>
            <Button
              label="Cancel"
              kind="secondary"
              onPress={() => answer(false)}
              style={styles.answer}
            />
            <Button
              label={action}
              kind={danger ? 'danger' : 'primary'}
              onPress={() => answer(true)}
              style={styles.answer}
            />
          </Row>
        </Card>
      </View>
      <LastTapGuard />
    </PatientModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: 24 },
  dialog: { width: '100%', maxWidth: 420, alignSelf: 'center', borderRadius: RADIUS.sheet },
  answer: { flexGrow: 1 },
});
