import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEditor, useEditorState } from './editorContext';
import { BODY_FIELD } from './editorFocus';
import { EditorInput } from './EditorInput';
import { NoteFooter } from './NoteFooter';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getContentText } from '../../model/note';
import { editBody } from '../../services/editor/commands';
import { space, typography } from '../../theme/tokens';

const FOOTER_DELAY_MS = 400;

export function TextEditor(): ReactNode {
  const { t } = useTranslation();
  const { session } = useEditor();
  const body = useEditorState((state) => getContentText(state.history.present.content));

  const settledBody = useDebouncedValue(body, FOOTER_DELAY_MS);

  return (
    <>
      <EditorInput
        fieldId={BODY_FIELD}
        aria-label={t('editor.body')}
        placeholder={t('editor.body')}
        value={body}
        style={styles.body}
        onChangeText={(text) => editBody(session, text)}
      />
      <NoteFooter text={settledBody} />
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    ...typography.body,
    flex: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
