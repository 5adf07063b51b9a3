import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card } from './Card';
import { Column } from './Layout';
import { Logo } from './Logo';
import { Text } from './Text';

/** One floating card under the logo, for the screens that come before a workspace. */
export function WelcomeScreen({ title, subtitle, below, children }) {
  const { colors, tones } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: colors.page }]}
    >
      <View style={[styles.corner, { backgroundColor: tones.blue.fill }]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + 24, paddingBottom: bottom + 24 },
        ]}
      >
        <Logo />
        <Card style={styles.card}>
          <Column gap={6}>
            <Text variant="kpi" role="heading" aria-level={1} style={styles.centred}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text color="secondary" style={styles.centred}>
                {subtitle}
              </Text>
            )}
          </Column>
          {children}
        </Card>
        <Column>{below}</Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  corner: {
    position: 'absolute',
    top: -120,
    right: -120,
    width: 320,
    height: 320,
    borderRadius: RADIUS.round,
    opacity: 0.45,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    paddingHorizontal: 20,
    gap: 24,
  },
  card: { borderRadius: RADIUS.hero, paddingHorizontal: 24, paddingVertical: 32, gap: 20 },
  centred: { textAlign: 'center' },
});
