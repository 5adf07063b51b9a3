import { StyleSheet } from 'react-native';
import { Button, Snackbar, Text, ThemeProvider } from 'react-native-paper';
import { UNDO_WINDOW } from '../../../../rules/limits';
import { guarded } from '../../services/ui/lastTap';
import { hideToast } from '../../services/ui/toast';
import { usePaperTheme } from '../../theme/paperTheme';
import { RADIUS } from '../../theme/tokens';
import { Row } from './Layout';

// A little less than the window, so that Undo is never offered for a write that has gone.
const TOAST_MS = UNDO_WINDOW - 400;

/** Clear of the tab bar and of pinned buttons. */
export function Toast({ message, action, otherAction }) {
  const theme = usePaperTheme();
  return (
    <ThemeProvider theme={theme}>
      <Snackbar
        visible
        elevation={0}
        duration={TOAST_MS}
        onDismiss={hideToast}
        action={action && { ...action, onPress: guarded(action.onPress) }}
        wrapperStyle={styles.frame}
        style={styles.toast}
      >
        {otherAction ? (
          <Row spread wrap gap={0} style={styles.withOtherAction}>
            <Text variant="bodyMedium" style={{ color: theme.colors.inverseOnSurface }}>
              {message}
            </Text>
            <Button
              compact
              textColor={theme.colors.inversePrimary}
              contentStyle={styles.otherAction}
              onPress={guarded(otherAction.onPress)}
            >
              {otherAction.label}
            </Button>
          </Row>
        ) : (
          message
        )}
      </Snackbar>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: { bottom: 72, maxWidth: 480, alignSelf: 'center' },
  withOtherAction: { marginVertical: -12, marginRight: -12 },
  otherAction: { minHeight: 44 },
  toast: { borderRadius: RADIUS.row },
});
