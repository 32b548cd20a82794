import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useEditor, useEditorState } from './editorContext';
import { MoreSheet } from './sheets/MoreSheet';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { openOverlay } from '../../store/overlays';
import { layout } from '../../theme/layout';

function SaveIndicator(): ReactNode {
  const { t } = useTranslation();
  const status = useEditorState(({ saveStatus, editedAt }) =>
    saveStatus === 'saved' && editedAt === null ? null : saveStatus,
  );

  return (
    <AppText
      variant={status === 'failed' ? 'button' : 'help'}
      tone={status === 'failed' ? 'text' : 'quiet'}
      numberOfLines={1}
      style={layout.fill}
    >
      {status && t(`editor.status.${status}`)}
    </AppText>
  );
}

export function EditorHeader(): ReactNode {
  const { t } = useTranslation();
  const { session } = useEditor();
  // The iPhone keyboard has no key that hides it.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const canUndo = useEditorState((state) => state.history.past.length > 0);
  const canRedo = useEditorState((state) => state.history.future.length > 0);

  return (
    <ScreenHeader leading="back">
      <SaveIndicator />
      {Platform.OS === 'ios' && isKeyboardVisible && (
        <IconButton
          icon="hideKeyboard"
          label={t('common.done')}
          onPress={() => Keyboard.dismiss()}
        />
      )}
      <IconButton
        icon="undo"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={() => session.undoEdit()}
      />
      <IconButton
        icon="redo"
        label={t('editor.redo')}
        disabled={!canRedo}
        onPress={() => session.redoEdit()}
      />
      <IconButton
        icon="more"
        label={t('editor.more')}
        onPress={() => openOverlay(<MoreSheet session={session} />)}
      />
    </ScreenHeader>
  );
}
