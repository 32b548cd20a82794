import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AccountCard } from './AccountCard';
import { AppearanceCard } from './AppearanceCard';
import { BackupCard } from './BackupCard';
import { FloatingNoteCard } from './FloatingNoteCard';
import { LockCard } from './LockCard';
import { SyncCard } from './SyncCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../hooks/useServices';
import { layout } from '../../theme/layout';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { connection, device } = useServices();

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('settings.title')} />
      <ScrollView contentContainerStyle={[layout.paddedColumn, layout.readableWidth]}>
        <AppearanceCard />
        <LockCard />
        <BackupCard />
        {connection.isAvailable && (
          <>
            <AccountCard />
            <SyncCard />
          </>
        )}
        {device.android && <FloatingNoteCard system={device.android.system} />}
      </ScrollView>
    </Screen>
  );
}
