import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsCard } from './SettingsCard';
import { promptForm } from '../../components/forms/FormDialog';
import { PASSWORD_INPUT } from '../../components/forms/inputTypes';
import { ListRow } from '../../components/ListRow';
import { SignInRows } from '../../components/SignInRows';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { accounts } = useServices();
  const account = useAccount();

  const promptDeletion = (): Promise<boolean> =>
    promptForm({
      title: t('account.delete'),
      message: t('account.deleteMessage'),
      confirmLabel: t('account.delete'),
      isDestructive: true,
      fields: [{ ...PASSWORD_INPUT, name: 'password', label: t('account.password') }],
      onSubmit: ({ password }) => accounts.deleteAccount(password),
    });

  return (
    <SettingsCard
      title={t('account.title')}
      help={account ? t('account.signedInAs', { email: account.email }) : t('account.help')}
    >
      {account === null && <SignInRows />}
      {account && (
        <>
          <ListRow
            icon="signOut"
            label={t('account.signOut')}
            detail={t('account.signOutHelp')}
            onPress={() => accounts.signOut()}
          />
          <ListRow
            icon="trash"
            tone="danger"
            label={t('account.delete')}
            onPress={promptDeletion}
          />
        </>
      )}
    </SettingsCard>
  );
}
