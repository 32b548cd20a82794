import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useServices, useSetting } from '../../hooks/useServices';
import { describeError } from '../../i18n';
import { postToast } from '../../store/toasts';

/** Shows when changes cannot be sent. Changes that are only waiting for their turn do not count. */
export function SyncBadge(): ReactNode {
  const { t } = useTranslation();
  const { connection, sync } = useServices();
  const isConnected = useSetting('cloudConnected');
  const isOnline = useStore(connection.store, (state) => state.isOnline);
  const isBlocked = useStore(
    sync.store,
    ({ hasUnsentChanges, error, heldCount }) =>
      heldCount > 0 || (hasUnsentChanges && (!isOnline || error !== null)),
  );

  async function retrySync(): Promise<void> {
    await sync.syncNow();
    const { error, heldCount } = sync.store.getState();
    if (error !== null) postToast(describeError(error));
    else if (heldCount > 0) postToast(t('sync.held', { total: heldCount }));
  }

  return (
    isConnected &&
    isBlocked && (
      <ChipRow>
        <Chip icon="cloudOff" label={t('sync.notSynced')} onPress={retrySync} />
      </ChipRow>
    )
  );
}
