import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { NotePreview } from '../../../components/notes/NotePreview';
import { Sheet } from '../../../components/Sheet';
import { readVersions } from '../../../db/versions';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useOverlay } from '../../../hooks/useOverlay';
import { usePalette } from '../../../hooks/usePalette';
import { type Draft, isBlank } from '../../../model/note';
import { buildPreview } from '../../../model/summary';
import { cacheKeys } from '../../../store/queryClient';
import { postToast } from '../../../store/toasts';
import { layout } from '../../../theme/layout';
import { radius, space } from '../../../theme/tokens';
import type { SessionProps } from '../editorContext';

export function VersionsSheet({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const dates = useDateFormatter();
  const { close } = useOverlay();
  const { noteId } = session.state;
  const versions = useDatabaseQuery(cacheKeys.versions(noteId), (reader) =>
    readVersions(reader, noteId),
  );

  function restoreVersion(draft: Draft): void {
    close();
    session.editDraft(draft);
    postToast(t('versions.restored'));
  }

  if (!versions) return null;
  return (
    <Sheet title={t('versions.title')}>
      <View style={layout.paddedColumn}>
        <AppText variant="help" tone="quiet">
          {t(versions.length > 0 ? 'versions.help' : 'versions.empty')}
        </AppText>
        {versions.map(({ id, editedAt, draft }) => (
          <View key={id} style={[styles.version, { borderColor: palette.border }]}>
            <View style={layout.row}>
              <AppText variant="chip" tone="quiet" style={layout.fill}>
                {dates.formatDayAndTime(editedAt)}
              </AppText>
              <Button
                variant="plain"
                label={t('common.restore')}
                style={styles.restore}
                onPress={() => restoreVersion(draft)}
              />
            </View>
            {!isBlank(draft.title) && <AppText variant="title">{draft.title}</AppText>}
            <NotePreview preview={buildPreview({ ...draft, locked: false })} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  version: {
    gap: space.xxs,
    padding: space.md,
    paddingTop: 0,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  restore: { marginEnd: -space.md },
});
