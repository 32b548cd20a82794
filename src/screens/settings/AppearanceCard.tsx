import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SettingsCard } from './SettingsCard';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { useServices } from '../../hooks/useServices';
import { SORT_ORDERS, THEME_MODES, VIEW_MODES } from '../../model/settings';
import { layout } from '../../theme/layout';

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
  const { settings: settingsStore, changeSettings } = useServices();
  const settings = useStore(settingsStore);

  return (
    <SettingsCard title={t('settings.appearance')}>
      <View style={layout.paddedColumn}>
        <ChoiceGroup
          label={t('theme.heading')}
          options={THEME_MODES}
          value={settings.theme}
          getLabel={(theme) => t(`theme.${theme}`)}
          onChange={(theme) => changeSettings({ theme })}
        />
        <ChoiceGroup
          label={t('view.heading')}
          options={VIEW_MODES}
          value={settings.viewMode}
          getLabel={(viewMode) => t(`view.${viewMode}`)}
          onChange={(viewMode) => changeSettings({ viewMode })}
        />
        <ChoiceGroup
          label={t('sort.heading')}
          options={SORT_ORDERS}
          value={settings.sort}
          getLabel={(sort) => t(`sort.${sort}`)}
          onChange={(sort) => changeSettings({ sort })}
        />
      </View>
    </SettingsCard>
  );
}
