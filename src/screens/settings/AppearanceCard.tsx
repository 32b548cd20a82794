import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SettingsCard } from './SettingsCard';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { SelectRow } from '../../components/SelectRow';
import { useServices } from '../../hooks/useServices';
import { LANGUAGE_NAMES, LANGUAGES } from '../../model/languages';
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
      <SelectRow
        icon="language"
        title={t('settings.language')}
        choices={[
          { value: null, label: t('settings.systemLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        selected={settings.language}
        onSelect={(language) => changeSettings({ language })}
      />
    </SettingsCard>
  );
}
