import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AssistantSheet } from './assistant/AssistantSheet';
import { DictationSheet } from './dictation/DictationSheet';
import { useEditor, useEditorState } from './editorContext';
import { LockButton } from './LockButton';
import { CalendarSheet } from './schedule/CalendarSheet';
import { openColorSheet, openLabelSheet, openReminderSheet } from './sheets/openSheets';
import { IconButton } from '../../components/IconButton';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { getNextOccurrence } from '../../model/reminders';
import { openOverlay } from '../../store/overlays';
import { space } from '../../theme/tokens';

const ALL_TOOLS_WIDTH = 360;

export function EditorToolbar(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { connection, database } = useServices();
  const isScrolling = useSafeAreaFrame().width < ALL_TOOLS_WIDTH;
  const editor = useEditor();
  const { session } = editor;
  const attributes = useEditorState((state) => state.attributes);
  const hasReminder = getNextOccurrence(attributes.reminder, database.getTime()) !== undefined;
  const hasLabels = useEditorState((state) => state.labelIds.length > 0);

  return (
    <ScrollView
      horizontal
      role="toolbar"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: palette.subtleFill }]}
      contentContainerStyle={[styles.tools, isScrolling && styles.scrollingTools]}
    >
      <IconButton
        icon="color"
        label={t('tools.color')}
        isActive={attributes.colorId !== 0}
        onPress={() => openColorSheet(session)}
      />
      <IconButton
        icon="label"
        label={t('tools.labels')}
        isActive={hasLabels}
        onPress={() => openLabelSheet(session)}
      />
      <IconButton
        icon="pin"
        label={t(attributes.pinned ? 'tools.unpin' : 'tools.pin')}
        isActive={attributes.pinned}
        onPress={() => session.setAttributes({ pinned: !attributes.pinned })}
      />
      <IconButton
        icon="reminder"
        label={t('tools.reminder')}
        isActive={hasReminder}
        onPress={() => openReminderSheet(session)}
      />
      <IconButton
        icon="calendar"
        label={t('tools.calendar')}
        isActive={attributes.date !== null}
        onPress={() => openOverlay(<CalendarSheet session={session} />)}
      />
      <LockButton />
      <IconButton
        icon="dictate"
        label={t('tools.dictate')}
        onPress={() => openOverlay(<DictationSheet editor={editor} />)}
      />
      {connection.isAvailable && (
        <IconButton
          icon="assistant"
          label={t('tools.assistant')}
          onPress={() => openOverlay(<AssistantSheet session={session} />)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cuts an icon in half at the edge, which shows that there are more.
  scrollingTools: { gap: 5 },
  bar: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
  tools: {
    flexGrow: 1,
    justifyContent: 'space-around',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
  },
});
