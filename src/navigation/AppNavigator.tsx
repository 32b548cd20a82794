import { createDrawerNavigator } from '@react-navigation/drawer';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { DrawerMenu } from './DrawerMenu';
import { IntentNavigator } from './IntentNavigator';
import { OverlayHost } from '../components/OverlayHost';
import { useLockState } from '../hooks/useLockState';
import { usePalette } from '../hooks/usePalette';
import type { DrawerRoute, StackRoutes } from '../model/routes';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { ArchiveScreen } from '../screens/archive/ArchiveScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LabelsScreen } from '../screens/labels/LabelsScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TrashScreen } from '../screens/trash/TrashScreen';
import { DirectionContext } from '../store/contexts';
import { size } from '../theme/tokens';

const MAX_DRAWER_WIDTH = 304;

const Stack = createNativeStackNavigator<StackRoutes>();
const Drawer = createDrawerNavigator<Record<DrawerRoute, undefined>>();

function DrawerScreens(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const width = Math.min(MAX_DRAWER_WIDTH, useSafeAreaFrame().width - size.touchTarget);

  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width },
        overlayColor: palette.scrim,
        overlayAccessibilityLabel: t('common.close'),
      }}
    >
      <Drawer.Screen name="Home" component={HomeScreen} />
      <Drawer.Screen name="Agenda" component={AgendaScreen} />
      <Drawer.Screen name="Archive" component={ArchiveScreen} />
      <Drawer.Screen name="Trash" component={TrashScreen} />
    </Drawer.Navigator>
  );
}

export function AppNavigator(): ReactNode {
  const palette = usePalette();
  const direction = useContext(DirectionContext);
  const { isAppLocked } = useLockState();
  const [isReady, setReady] = useState(false);
  const theme = useMemo(() => {
    const base = palette.isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page, card: palette.surface } };
  }, [palette]);

  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Main" component={DrawerScreens} />
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            getId={({ params }) => params.noteId}
          />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Labels" component={LabelsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
        {isReady && !isAppLocked && <IntentNavigator />}
      </OverlayHost>
    </NavigationContainer>
  );
}
