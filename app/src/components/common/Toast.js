import { StyleSheet } from 'react-native';
import { Snackbar, ThemeProvider } from 'react-native-paper';
import { UNDO_WINDOW } from '../../../../rules/limits';
import { guarded } from '../../services/ui/lastTap';
import { hideToast } from '../../services/ui/toast';
import { usePaperTheme } from '../../theme/paperTheme';
import { RADIUS } from '../../theme/tokens';

// A little less than the window, so that Undo is never offered for a write that has gone.
const TOAST_MS = UNDO_WINDOW - 400;

/** Clear of the tab bar and of pinned buttons. */
export function Toast({ message, action }) {
  return (
    <ThemeProvider theme={usePaperTheme()}>
      <Snackbar
        visible
        elevation={0}
        duration={TOAST_MS}
        onDismiss={hideToast}
        action={action && { ...action, onPress: guarded(action.onPress) }}
        wrapperStyle={styles.frame}
        style={styles.toast}
      >
        {message}
      </Snackbar>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: { bottom: 72, maxWidth: 480, alignSelf: 'center' },
  toast: { borderRadius: RADIUS.row },
});
