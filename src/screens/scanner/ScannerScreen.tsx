import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { FormError } from '../../components/FormError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePalette } from '../../hooks/usePalette';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { parseWebAddress } from '../../model/links';
import type { StackRoutes } from '../../model/routes';
import { scanPickedImage } from '../../services/scanImage';
import { runAction } from '../../store/toasts';
import { layout } from '../../theme/layout';
import { radius } from '../../theme/tokens';

export function ScannerScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, 'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const services = useServices();
  const {
    links,
    scanner,
    views: { QrCamera },
  } = services.device;
  const isFocused = useIsFocused();
  const hasPermission = usePermission(
    () => services.runSystemUi(() => scanner.requestPermission()),
    () => scanner.hasPermission(),
  );
  const [hasCameraFailed, setCameraFailed] = useState(false);
  // The camera keeps reporting a code until the screen has gone.
  const hasSavedRef = useRef(false);

  async function offerToOpen(text: string): Promise<void> {
    const address = parseWebAddress(text);
    if (!address) return;

    const isConfirmed = await confirmAction({
      title: t('scanner.openTitle'),
      message: address.label,
      confirmLabel: t('scanner.open'),
    });
    if (isConfirmed) await links.openWebAddress(address.url);
  }

  const { submit, isBusy, errorMessage } = useSubmission(async (cameraText: string | null) => {
    const text = cameraText ?? (await scanPickedImage(services));
    if (text === null || hasSavedRef.current) return;

    const noteId = await services.notes.captureText(text, route.params.defaults);
    hasSavedRef.current = true;
    navigation.replace('Editor', { noteId });
    runAction(() => offerToOpen(text));
  });

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('scanner.title')} />
      {hasPermission === false || hasCameraFailed ? (
        <EmptyState
          icon="cameraOff"
          title={t('scanner.noCameraTitle')}
          hint={t(hasCameraFailed ? 'scanner.cameraFailed' : 'scanner.refused')}
        />
      ) : (
        <>
          <View
            style={[layout.gutterMargin, styles.viewfinder, { backgroundColor: palette.toast }]}
          >
            {hasPermission && isFocused && (
              <QrCamera onScan={submit} onError={() => setCameraFailed(true)} />
            )}
            <View style={[styles.target, { borderColor: palette.onToast }]} />
          </View>
          <AppText variant="detail" tone="quiet" style={[layout.gutterMargin, layout.centerText]}>
            {t('scanner.hint')}
          </AppText>
        </>
      )}
      <View style={[layout.paddedColumn, layout.readableWidth]}>
        <FormError message={errorMessage} />
        <Button
          icon="image"
          label={t('scanner.pickImage')}
          isBusy={isBusy}
          onPress={() => submit(null)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  target: { width: 220, height: 220, borderWidth: 3, borderRadius: radius.sheet },
});
