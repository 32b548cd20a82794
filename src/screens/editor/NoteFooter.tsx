import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEditorState } from './editorContext';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { findWebAddresses } from '../../model/links';
import { countWords } from '../../model/text';
import { space } from '../../theme/tokens';

function NoteStatistics({ wordCount }: { wordCount: number }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const editedAt = useEditorState((state) => state.editedAt);

  return (
    editedAt !== null && (
      <AppText variant="caption" tone="quiet" style={styles.statistics}>
        {t('editor.edited', { time: dates.formatDayAndTime(editedAt) })} ·{' '}
        {t('editor.wordCount', { count: wordCount })}
      </AppText>
    )
  );
}

/** Scans the whole text, so give it a debounced value. */
export const NoteFooter = memo(function NoteFooter({ text }: { text: string }): ReactNode {
  const { links } = useServices().device;
  const addresses = findWebAddresses(text);

  return (
    <>
      {addresses.length > 0 && (
        <ChipRow>
          {addresses.map(({ url, label }) => (
            <Chip
              key={url}
              role="link"
              icon="link"
              label={label}
              onPress={() => links.openWebAddress(url)}
            />
          ))}
        </ChipRow>
      )}
      <NoteStatistics wordCount={countWords(text)} />
    </>
  );
});

const styles = StyleSheet.create({
  statistics: { paddingHorizontal: space.lg, paddingVertical: 6, textAlign: 'center' },
});
