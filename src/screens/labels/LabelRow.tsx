import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmAction } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { NameDialog } from '../../components/NameDialog';
import { useServices } from '../../hooks/useServices';
import { AppError } from '../../model/errors';
import type { Label } from '../../model/labels';
import { openOverlay } from '../../store/overlays';
import { postToast } from '../../store/toasts';
import { layout } from '../../theme/layout';

interface LabelRowProps {
  label: Label;
  noteCount: number;
}

export function LabelRow({ label, noteCount }: LabelRowProps): ReactNode {
  const { t } = useTranslation();
  const { labels } = useServices();
  const { id, name } = label;

  async function renameOrMerge(input: string): Promise<void> {
    const target = await labels.setLabelName(id, input);
    if (!target) return;

    const isConfirmed = await confirmAction({
      title: t('labels.mergeTitle'),
      message: t('labels.mergeMessage', { source: name, target: target.name }),
      confirmLabel: t('labels.merge'),
    });
    if (!isConfirmed) throw new AppError('nameTaken', { name: target.name });
    await labels.mergeLabels(id, target.id);
  }

  async function removeWithUndo(): Promise<void> {
    postToast(t('labels.deleted', { name }), { undo: await labels.removeLabel(label) });
  }

  return (
    <View style={styles.row}>
      <ListRow
        icon="label"
        label={name}
        aria-label={t('labels.renameNamed', { name })}
        accessibilityHint={t('note.count', { count: noteCount })}
        detail={t('note.count', { count: noteCount })}
        trailing={<Icon name="edit" size={20} />}
        style={layout.fill}
        onPress={() =>
          openOverlay(
            <NameDialog title={t('labels.rename')} initialName={name} onSave={renameOrMerge} />,
          )
        }
      />
      <IconButton icon="trash" label={t('common.deleteNamed', { name })} onPress={removeWithUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingEnd: 6 },
});
