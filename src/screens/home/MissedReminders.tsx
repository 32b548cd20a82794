import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { getDisplayTitle } from '../../model/summary';
import { layout } from '../../theme/layout';
import { radius } from '../../theme/tokens';

/** Shows missed reminders one at a time. */
export function MissedReminders(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { reminders } = useServices();
  const { showNote } = useAppNavigation();
  const [note] = useStore(reminders.store, (state) => state.missedNotes);

  return (
    note && (
      <View style={[layout.gutterMargin, styles.banner, { backgroundColor: palette.tint }]}>
        <ListRow
          icon="reminder"
          tone="accentText"
          label={t('reminder.missed')}
          detail={getDisplayTitle(note) || t('note.untitled')}
          style={layout.fill}
          onPress={() => showNote(note)}
        />
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={() => reminders.acknowledgeReminders([note.id])}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: radius.card },
});
