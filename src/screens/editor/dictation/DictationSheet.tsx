import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createPhraseInserter } from './phraseInserter';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { LiveText } from '../../../components/LiveText';
import { PermissionNotice } from '../../../components/PermissionNotice';
import { Sheet } from '../../../components/Sheet';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useOverlay } from '../../../hooks/useOverlay';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { Dictation } from '../../../services/dictation';
import { runAction } from '../../../store/toasts';
import { layout } from '../../../theme/layout';
import { radius, space } from '../../../theme/tokens';
import type { Editor } from '../editorContext';

export function DictationSheet({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const services = useServices();
  const { isClosing, close } = useOverlay();
  const { locale } = useDateFormatter();
  const [dictation] = useState(() => {
    const insertPhrase = createPhraseInserter(editor);
    return new Dictation(services, (phrase) => runAction(() => insertPhrase(phrase)));
  });
  const { status, isOnDevice, finalText, interimText } = useStore(dictation.store);
  const isListening = status === 'listening';

  const startListening = useCallback(
    () => dictation.startListening(locale, services.connection.store.getState().isOnline),
    [dictation, locale, services],
  );

  useEffect(() => {
    if (isClosing) return;
    runAction(startListening);
    return () => dictation.stopListening();
  }, [dictation, startListening, isClosing]);

  return (
    <Sheet title={t('tools.dictate')}>
      {status === 'refused' && <PermissionNotice message={t('dictation.refusedHelp')} />}
      <View style={layout.paddedColumn}>
        <View style={styles.status}>
          <View
            style={[
              styles.microphone,
              { backgroundColor: isListening ? palette.accent : palette.subtleFill },
            ]}
          >
            <Icon name="dictate" size={28} tone={isListening ? 'onAccent' : 'quiet'} />
          </View>
          <LiveText variant="title" style={layout.centerText} text={t(`dictation.${status}`)} />
          {isListening && (
            <AppText variant="help" tone="quiet" style={layout.centerText}>
              {t(isOnDevice ? 'dictation.onDevice' : 'dictation.onServer')}
            </AppText>
          )}
        </View>
        {(finalText !== '' || interimText !== '') && (
          <View style={[layout.callout, { backgroundColor: palette.tint }]}>
            <AppText variant="body" selectable>
              {`${finalText} ${interimText}`.trim()}
            </AppText>
          </View>
        )}
        {!isListening && status !== 'starting' && (
          <Button variant="outlined" label={t('dictation.listenAgain')} onPress={startListening} />
        )}
        <Button label={t('common.done')} onPress={close} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: space.sm },
  microphone: { padding: space.lg, borderRadius: radius.pill },
});
