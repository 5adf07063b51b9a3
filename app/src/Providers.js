import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QuestionHost, ToastHost } from './components/common/Overlays';
import { ReceiptHost } from './components/deletion/ReceiptHost';
import { usePreferences } from './services/preferences';
import { queryClient } from './services/queryClient';
import { paperTheme } from './theme/libraryThemes';
import { THEMES } from './theme/tokens';
import { ThemeContext } from './theme/useTheme';

const IONICON_FOR_PAPER = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

const paperSettings = {
  icon: ({ name, size, color }) => (
    <Ionicons name={IONICON_FOR_PAPER[name] ?? name} size={size} color={color} aria-hidden />
  ),
};

export function Providers({ children }) {
  const system = useColorScheme();
  const chosen = usePreferences((preferences) => preferences.theme);
  const theme = THEMES[chosen] ?? THEMES[system] ?? THEMES.light;
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={paper} settings={paperSettings}>
              <StatusBar style={theme.dark ? 'light' : 'dark'} />
              {children}
              <ReceiptHost />
              <ToastHost />
              <QuestionHost />
            </PaperProvider>
          </QueryClientProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
