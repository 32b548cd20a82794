import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { ChecklistEditor } from './checklist/ChecklistEditor';
import { DictationSheet } from './dictation/DictationSheet';
import { type Editor, EditorContext, type SessionProps, useEditorState } from './editorContext';
import { BODY_FIELD, EditorFocus } from './editorFocus';
import { EditorHeader } from './EditorHeader';
import { EditorToolbar } from './EditorToolbar';
import { NoteChips } from './NoteChips';
import { TextEditor } from './TextEditor';
import { TitleInput } from './TitleInput';
import { SaveFailureBanner } from '../../components/SaveFailureBanner';
import { Screen } from '../../components/Screen';
import { usePalette } from '../../hooks/usePalette';
import { getItems, isDraftEmpty } from '../../model/note';
import type { EditorSession } from '../../services/editor/editorSession';
import { openOverlay } from '../../store/overlays';
import { layout } from '../../theme/layout';
import { getNoteColor } from '../../theme/palette';

function createEditor(session: EditorSession, shouldFocus: boolean): Editor {
  const focus = new EditorFocus();
  if (shouldFocus && session.isNewNote && isDraftEmpty(session.draft)) {
    focus.requestFocus(getItems(session.draft.content)[0]?.id ?? BODY_FIELD, 0);
  }
  return { session, focus };
}

function EditorLayout(): ReactNode {
  const palette = usePalette();
  const navigation = useNavigation();
  const colorId = useEditorState((state) => state.attributes.colorId);
  const type = useEditorState((state) => state.history.present.content.type);
  const isDeleted = useEditorState((state) => state.attributes.deletedAt !== null);

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <Screen backgroundColor={getNoteColor(palette, colorId)}>
      <EditorHeader />
      <View style={[layout.fill, layout.readableWidth]}>
        <SaveFailureBanner />
        <TitleInput />
        <NoteChips />
        {type === 'text' ? <TextEditor /> : <ChecklistEditor />}
      </View>
      <EditorToolbar />
    </Screen>
  );
}

export function NoteEditor({
  session,
  startsDictation,
}: SessionProps & { startsDictation?: boolean }): ReactNode {
  const [editor] = useState(() => createEditor(session, !startsDictation));

  useEffect(() => {
    if (startsDictation && isDraftEmpty(editor.session.draft))
      openOverlay(<DictationSheet editor={editor} />);
  }, [editor, startsDictation]);
  return (
    <EditorContext value={editor}>
      <EditorLayout />
    </EditorContext>
  );
}
