import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NotLoaded } from '../components/common/States';
import { guardLastTap } from '../services/ui/lastTap';
import { navigationTheme } from '../theme/navigationTheme';
import { COLUMN, SPACE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routes';
import { Tabs } from './Tabs';
import { useCarriedState } from './useCarriedState';
import { useDestination } from './useDestination';
import { usePushNavigation } from './usePushNavigation';
import { useStage } from './useStage';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const theme = useTheme();
  const { stage, workspaces } = useStage();
  const openDestination = useDestination(stage === 'inWorkspace');
  const carried = useCarriedState(stage);
  usePushNavigation();
  if (!stage) {
    return (
      <SafeAreaView style={styles.waiting}>
        <NotLoaded query={workspaces} />
      </SafeAreaView>
    );
  }
  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      initialState={carried.initialState}
      onStateChange={(state) => {
        carried.remember(state);
        guardLastTap();
      }}
      onReady={() => {
        carried.remember(navigationRef.getRootState());
        openDestination();
      }}
      linking={linking}
      theme={navigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'inWorkspace' && <Stack.Screen name="Tabs" component={Tabs} />}
        {ROUTES.filter(({ stages }) => stages.includes(stage)).map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} getComponent={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ waiting: { ...COLUMN, padding: SPACE.gutter } });
