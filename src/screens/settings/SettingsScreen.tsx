import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppearanceCard } from './AppearanceCard';
import { BackupCard } from './BackupCard';
import { LockCard } from './LockCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { layout } from '../../theme/layout';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('settings.title')} />
      <ScrollView contentContainerStyle={[layout.paddedColumn, layout.readableWidth]}>
        <AppearanceCard />
        <LockCard />
        <BackupCard />
      </ScrollView>
    </Screen>
  );
}
