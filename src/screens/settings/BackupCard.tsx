import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createClashPrompt } from './ClashDialog';
import { promptNewPassword } from './promptNewPassword';
import { SettingsCard } from './SettingsCard';
import { promptForm } from '../../components/forms/FormDialog';
import { PASSWORD_INPUT } from '../../components/forms/inputTypes';
import { ListRow } from '../../components/ListRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices, useSetting } from '../../hooks/useServices';
import { postToast } from '../../store/toasts';

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { backup } = useServices();
  const lastBackupAt = useSetting('lastBackupAt');

  function startBackup(): Promise<boolean> {
    return promptNewPassword(
      {
        title: t('backup.create'),
        message: t('backup.passwordHelp'),
        confirmLabel: t('backup.save'),
      },
      async (password, onProgress) => {
        if (await backup.saveBackup(password, onProgress)) postToast(t('backup.saved'));
      },
    );
  }

  async function startRestore(): Promise<void> {
    const file = await backup.pickBackup();
    if (!file) return;

    await promptForm({
      title: t('backup.restore'),
      message: t('backup.madeAt', {
        time: dates.formatDayAndTime(new Date(file.header.exportedAt)),
      }),
      confirmLabel: t('common.restore'),
      fields: [{ ...PASSWORD_INPUT, name: 'password', label: t('backup.password') }],
      async onSubmit({ password }, onProgress) {
        const counts = await backup.restoreBackup(file, password, createClashPrompt(), onProgress);
        if (counts) postToast(t('backup.restored', { ...counts }));
      },
    });
  }

  return (
    <SettingsCard title={t('backup.title')} help={t('backup.help')}>
      <ListRow
        icon="backup"
        label={t('backup.create')}
        detail={
          lastBackupAt === null
            ? t('backup.never')
            : t('backup.last', { time: dates.formatDayAndTime(lastBackupAt) })
        }
        onPress={startBackup}
      />
      <ListRow icon="restore" label={t('backup.restore')} onPress={startRestore} />
    </SettingsCard>
  );
}
