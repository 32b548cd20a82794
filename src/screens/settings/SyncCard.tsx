import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConnectSyncRow } from './ConnectSyncRow';
import { promptNewPassword } from './promptNewPassword';
import { SettingsCard } from './SettingsCard';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../i18n';
import { hasErrorCode } from '../../model/errors';
import { postToast } from '../../store/toasts';
import { layout } from '../../theme/layout';

export function SyncCard(): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const account = useAccount();
  const { settings, sync, syncSetup } = useServices();
  const { cloudConnected, lastSyncAt } = useStore(settings);
  const { isSyncing, transferredCount, error, heldCount } = useStore(sync.store);
  const needsConnecting = !cloudConnected || hasErrorCode(error, 'syncKeyChanged');

  function describeStatus(): string {
    if (isSyncing) return t('sync.syncing', { done: transferredCount });
    return lastSyncAt === null
      ? t('sync.notSynced')
      : t('sync.last', { time: dates.formatDayAndTime(lastSyncAt) });
  }

  async function promptPasswordChange(): Promise<void> {
    const dialog = {
      title: t('sync.setPassword'),
      message: t('sync.newPasswordHelp'),
      confirmLabel: t('common.save'),
    };
    if (await promptNewPassword(dialog, (password) => syncSetup.setBackupPassword(password)))
      postToast(t('sync.passwordChanged'));
  }

  return (
    <SettingsCard title={t('sync.title')} help={t(account ? 'sync.help' : 'sync.signedOutHelp')}>
      {cloudConnected && error !== null && (
        <Banner
          isError
          icon="cloudOff"
          message={describeError(error)}
          style={layout.gutterMargin}
        />
      )}
      {cloudConnected && heldCount > 0 && (
        <Banner
          icon="warning"
          message={t('sync.held', { total: heldCount })}
          style={layout.gutterMargin}
        />
      )}
      {account && needsConnecting && <ConnectSyncRow account={account} />}
      {account && !needsConnecting && (
        <>
          <ListRow
            icon="sync"
            label={t('sync.now')}
            detail={describeStatus()}
            onPress={() => sync.syncNow()}
          />
          <ListRow icon="key" label={t('sync.setPassword')} onPress={promptPasswordChange} />
        </>
      )}
      {cloudConnected && (
        <ListRow
          icon="cloudOff"
          label={t('sync.disconnect')}
          onPress={() => syncSetup.disconnectSync()}
        />
      )}
    </SettingsCard>
  );
}
