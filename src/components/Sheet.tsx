import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { ModalRegion } from './ModalRegion';
import { useOverlay } from '../hooks/useOverlay';
import { usePalette } from '../hooks/usePalette';
import { layout } from '../theme/layout';
import { MOTION_DURATION_MS, radius, space } from '../theme/tokens';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

interface SheetProps {
  title: string;
  /** Replaces the cross, for a sheet whose changes are kept when it closes. */
  closeLabel?: string;
  children: ReactNode;
}

// The library's own handle and background carry English labels and an "adjustable" role.
function SheetHandle(): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: palette.border }]} />
    </View>
  );
}

/** A bottom sheet as tall as its content. Show it with `openOverlay`. */
export function Sheet({ title, closeLabel, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isClosing, close } = useOverlay();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isClosing) sheetRef.current?.close();
  }, [isClosing]);

  return (
    <ModalRegion role="dialog" title={title}>
      <View style={[layout.readableWidth, styles.frame]}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          enablePanDownToClose
          enableOverDrag={false}
          topInset={insets.top + space.lg}
          style={[styles.sheet, { backgroundColor: palette.surface }]}
          onClose={close}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + space.md }}
          >
            <View style={[layout.row, styles.header]}>
              <AppText role="heading" variant="title" numberOfLines={2} style={layout.fill}>
                {title}
              </AppText>
              {closeLabel ? (
                <Button variant="plain" label={closeLabel} onPress={close} />
              ) : (
                <IconButton icon="close" label={t('common.close')} onPress={close} />
              )}
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </ModalRegion>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  sheet: { borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  handle: { alignItems: 'center', paddingTop: space.sm },
  handleBar: { width: 36, height: 4, borderRadius: radius.pill },
  header: { paddingStart: space.lg, paddingEnd: space.xs },
});
