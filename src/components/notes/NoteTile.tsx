import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { NotePreview } from './NotePreview';
import { NoteTags } from './NoteTags';
import { useColorNames } from '../../hooks/useColorNames';
import { usePalette } from '../../hooks/usePalette';
import { isBlank } from '../../model/note';
import type { Highlights } from '../../model/search';
import { getDisplayTitle, type NoteSummary } from '../../model/summary';
import { getNoteColor } from '../../theme/palette';
import { radius, size, space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface NoteTileProps {
  note: NoteSummary;
  /** Set only for a search result. */
  highlights?: Highlights;
  /** Set only during multi-select. */
  isSelected?: boolean;
  onPress: (note: NoteSummary) => void;
  onLongPress?: (note: NoteSummary) => void;
}

export const NoteTile = memo(function NoteTile({
  note,
  highlights,
  isSelected,
  onPress,
  onLongPress,
}: NoteTileProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { getColorName } = useColorNames();
  const isEmpty = note.preview.type !== 'locked' && getDisplayTitle(note) === '';
  const colors = {
    backgroundColor: getNoteColor(palette, note.colorId),
    borderColor: note.colorId === 0 ? palette.border : palette.subtleFill,
  };

  return (
    <Touchable
      testID="note-tile"
      accessibilityHint={note.colorId === 0 ? undefined : getColorName(note.colorId)}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      style={[styles.tile, colors]}
      onPress={() => onPress(note)}
      onLongPress={onLongPress && (() => onLongPress(note))}
    >
      {!isBlank(note.title) && (
        <AppText variant="title" numberOfLines={3} alignedBy={note.title}>
          {highlights ? <HighlightedText segments={highlights.title} /> : note.title}
        </AppText>
      )}
      {highlights?.snippet ? (
        <AppText
          variant="detail"
          numberOfLines={4}
          alignedBy={highlights.snippet.map(({ text }) => text).join('')}
        >
          <HighlightedText segments={highlights.snippet} />
        </AppText>
      ) : (
        <NotePreview preview={note.preview} />
      )}
      {isEmpty && (
        <AppText variant="detail" tone="quiet">
          {t('note.empty')}
        </AppText>
      )}
      <NoteTags note={note} showsArchived={highlights !== undefined} />
      {isSelected && (
        <View style={[styles.selectionBorder, { borderColor: palette.accent }]}>
          <View style={[styles.selectionMark, { backgroundColor: palette.accent }]}>
            <Icon name="check" size={14} tone="onAccent" />
          </View>
        </View>
      )}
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
  // Drawn over the card, so that selecting it does not change its size.
  selectionBorder: {
    position: 'absolute',
    inset: -1,
    alignItems: 'flex-end',
    borderWidth: 2,
    borderRadius: radius.card,
  },
  selectionMark: { margin: -6, padding: space.xs, borderRadius: radius.pill },
});
