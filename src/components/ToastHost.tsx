import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { usePalette } from '../hooks/usePalette';
import { toastStore, undoToast } from '../store/toasts';
import { layout } from '../theme/layout';
import { FLOATING_SHADOW, radius, size, space } from '../theme/tokens';

/** Clears Home's floating button and the editor's two bottom bars. */
const BOTTOM_OFFSET = 100;

/** `isAtTop` keeps the toast off an open sheet. */
export function ToastHost({ isAtTop }: { isAtTop: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    // iOS has no live regions.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.region,
        isAtTop ? { top: insets.top + space.lg } : { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      {toast && (
        <View
          style={[
            layout.row,
            styles.toast,
            { backgroundColor: palette.toast },
            !toast.undo && styles.untouchable,
          ]}
        >
          <AppText variant="detail" tone="onToast" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.undo && (
            <Touchable onPress={undoToast} style={layout.touchTarget}>
              <AppText variant="button" tone="toastAccent">
                {t('common.undo')}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: size.sheetRow,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.md },
});
