import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { promptNewPassword } from './promptNewPassword';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/Dialog';
import { promptForm } from '../../components/forms/FormDialog';
import { PASSWORD_INPUT } from '../../components/forms/inputTypes';
import { ListRow } from '../../components/ListRow';
import { useServices, useSetting } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import type { Account } from '../../ports/cloud';
import { closeAllOverlays } from '../../store/overlays';
import { postToast, runAction } from '../../store/toasts';

export function ConnectSyncRow({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const { sync, syncSetup } = useServices();
  const syncTarget = useSetting('syncTarget');
  const dialog = { title: t('sync.connect'), confirmLabel: t('sync.connectAction') };

  async function confirmErase(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sync.forgot'),
      message: t('sync.forgotMessage'),
      confirmLabel: t('sync.erase'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    closeAllOverlays();
    await syncSetup.eraseCloudCopy();
    postToast(t('sync.erased'));
  }

  async function promptPassword(): Promise<boolean> {
    if (!(await syncSetup.hasCloudCopy())) {
      return promptNewPassword({ ...dialog, message: t('sync.newPasswordHelp') }, (password) =>
        syncSetup.connectSync(password),
      );
    }
    return promptForm({
      ...dialog,
      message: t('sync.passwordHelp'),
      fields: [{ ...PASSWORD_INPUT, name: 'password', label: t('backup.password') }],
      footer: <Button variant="plain" label={t('sync.forgot')} onPress={confirmErase} />,
      onSubmit: ({ password }) => syncSetup.connectSync(password),
    });
  }

  const { submit, errorMessage } = useSubmission(async () => {
    const isOtherAccount = syncTarget !== null && syncTarget.uid !== account.uid;
    if (
      isOtherAccount &&
      !(await confirmAction({
        ...dialog,
        message: t('sync.otherAccount', { email: account.email }),
        confirmLabel: t('common.continue'),
      }))
    )
      return;
    if (await promptPassword()) runAction(() => sync.syncNow());
  });

  return (
    <ListRow
      icon="cloud"
      tone="accentText"
      label={t('sync.connect')}
      detail={errorMessage}
      onPress={submit}
    />
  );
}
