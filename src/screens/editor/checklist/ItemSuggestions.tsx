import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { reuseCheckedItem } from './checklistCommands';
import { Chip } from '../../../components/Chip';
import { findCheckedMatches, findItem } from '../../../model/checklist';
import { layout } from '../../../theme/layout';
import { size, space } from '../../../theme/tokens';
import { selectItems, useEditor, useEditorState } from '../editorContext';

/** Offers the checked items that match what the user is typing in a row. */
export function ItemSuggestions({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const items = useEditorState(selectItems);
  const [itemWhenFocused] = useState(() => findItem(items, itemId));

  const matches =
    findItem(items, itemId) === itemWhenFocused ? [] : findCheckedMatches(items, itemId);
  return (
    matches.length > 0 && (
      <View style={[layout.wrap, styles.suggestions]}>
        {matches.map((match) => (
          <Chip
            key={match.id}
            icon="restore"
            label={t('checklist.reuse', { name: match.text })}
            onPress={() => reuseCheckedItem(editor, itemId, match.id)}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingStart: size.touchTarget + space.xs, paddingEnd: space.lg },
});
