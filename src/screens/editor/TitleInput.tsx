import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { focusFirstItem } from './checklist/checklistCommands';
import { useEditor, useEditorState } from './editorContext';
import { BODY_FIELD, TITLE_FIELD } from './editorFocus';
import { EditorInput } from './EditorInput';
import { diffText } from '../../model/text';
import { editTitle } from '../../services/editor/commands';
import { size, space, typography } from '../../theme/tokens';

export function TitleInput(): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const title = useEditorState((state) => state.history.present.title);

  function focusContent(): void {
    if (editor.session.draft.content.type === 'text') editor.focus.requestFocus(BODY_FIELD, 0);
    else focusFirstItem(editor);
  }

  function handleText(text: string): void {
    // Some keyboards send Enter as text.
    if (diffText(title, text).inserted === '\n') focusContent();
    else editTitle(editor.session, text);
  }

  return (
    <EditorInput
      fieldId={TITLE_FIELD}
      aria-label={t('editor.title')}
      placeholder={t('editor.title')}
      value={title}
      style={styles.title}
      onChangeText={handleText}
      onEnter={focusContent}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    ...typography.display,
    minHeight: size.touchTarget,
    maxHeight: '30%',
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
});
