import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrashBoundary } from './CrashBoundary';
import type { Direction } from '../model/languages';
import type { Settings } from '../model/settings';
import { DirectionContext, PaletteContext } from '../store/contexts';
import { layout } from '../theme/layout';
import { DARK_PALETTE, LIGHT_PALETTE } from '../theme/palette';

interface AppFrameProps {
  theme: Settings['theme'];
  direction: Direction;
  children: ReactNode;
}

/** The themed window. It shrinks above the keyboard, so no screen or sheet has to. */
export function AppFrame({ theme, direction, children }: AppFrameProps): ReactNode {
  const systemScheme = useColorScheme();
  const insets = useSafeAreaInsets();
  const palette =
    (theme === 'system' ? systemScheme : theme) === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, for which the screens already leave room.
        keyboardVerticalOffset={-insets.bottom}
        style={[layout.fill, { backgroundColor: palette.page }]}
      >
        <View style={layout.fill}>
          <DirectionContext value={direction}>
            <CrashBoundary>{children}</CrashBoundary>
          </DirectionContext>
        </View>
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}
