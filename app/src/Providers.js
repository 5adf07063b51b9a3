import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QuestionHost, ToastHost } from './components/common/Overlays';
import { LastTapGuard } from './components/common/TapGuard';
import { ReceiptHost } from './components/deletion/ReceiptHost';
import { usePreferences } from './services/session/preferences';
import { queryClient } from './services/sync/queryClient';
import { THEMES } from './theme/tokens';
import { ThemeContext } from './theme/useTheme';

export function Providers({ children }) {
  const system = useColorScheme();
  const chosen = usePreferences((preferences) => preferences.theme);
  const theme = THEMES[chosen] ?? THEMES[system] ?? THEMES.light;
  return (
    <View style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            {children}
            <ReceiptHost />
            <ToastHost />
            <QuestionHost />
            <LastTapGuard />
          </QueryClientProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </View>
  );
}
