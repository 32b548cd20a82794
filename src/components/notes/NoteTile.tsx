import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotePreview } from './NotePreview';
import { NoteTags } from './NoteTags';
import { usePalette } from '../../hooks/usePalette';
import { isBlank } from '../../model/note';
import { getDisplayTitle, type NoteSummary } from '../../model/summary';
import { getNoteColor } from '../../theme/palette';
import { radius, size, space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface NoteTileProps {
  note: NoteSummary;
  onPress: (note: NoteSummary) => void;
}

export const NoteTile = memo(function NoteTile({ note, onPress }: NoteTileProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isEmpty = note.preview.type !== 'locked' && getDisplayTitle(note) === '';
  const colors = {
    backgroundColor: getNoteColor(palette, note.colorId),
    borderColor: note.colorId === 0 ? palette.border : palette.subtleFill,
  };

  return (
    <Touchable testID="note-tile" onPress={() => onPress(note)} style={[styles.tile, colors]}>
      {!isBlank(note.title) && (
        <AppText variant="title" numberOfLines={3}>
          {note.title}
        </AppText>
      )}
      <NotePreview preview={note.preview} />
      {isEmpty && (
        <AppText variant="detail" tone="quiet">
          {t('note.empty')}
        </AppText>
      )}
      <NoteTags note={note} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    gap: space.xs,
    margin: size.cardGap / 2,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
