import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalRegion } from './ModalRegion';
import { useOverlay } from '../hooks/useOverlay';
import { usePalette } from '../hooks/usePalette';
import { promptOverlay } from '../store/overlays';
import { radius, space } from '../theme/tokens';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => unknown;
  /** A second way forward, between Cancel and the confirm button. */
  alternative?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

/** A centred dialog. Show it with `openOverlay` or `promptOverlay`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isBusy,
  onConfirm,
  alternative,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isClosing, close } = useOverlay();

  return (
    <ModalRegion
      role="alertdialog"
      title={title}
      style={[
        styles.region,
        { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg },
      ]}
    >
      {!isClosing && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.card, { backgroundColor: palette.surface }]}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
          {message && <AppText tone="quiet">{message}</AppText>}
          {children}
          <View style={[styles.buttons, alternative && styles.stackedButtons]}>
            <Button
              variant="outlined"
              label={t('common.cancel')}
              style={styles.button}
              onPress={close}
            />
            {alternative && <Button variant="outlined" style={styles.button} {...alternative} />}
            <Button
              variant={isDestructive ? 'danger' : 'filled'}
              label={confirmLabel}
              isBusy={isBusy}
              style={styles.button}
              onPress={onConfirm}
            />
          </View>
        </ScrollView>
      )}
    </ModalRegion>
  );
}

export async function confirmAction(
  props: Pick<DialogProps, 'title' | 'message' | 'confirmLabel' | 'isDestructive'>,
): Promise<boolean> {
  const answer = await promptOverlay<boolean>((onAnswer) => (
    <Dialog {...props} onConfirm={() => onAnswer(true)} />
  ));
  return answer ?? false;
}

const styles = StyleSheet.create({
  region: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl },
  card: { flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: radius.sheet },
  content: { gap: space.md, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm, marginTop: space.sm },
  stackedButtons: { flexDirection: 'column-reverse', flexWrap: 'nowrap' },
  button: { flexGrow: 1 },
});
