import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DrawerLabels } from './DrawerLabels';
import { DrawerRow } from './DrawerRow';
import { AppMark } from '../components/AppMark';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import { InertView } from '../components/InertView';
import { Screen } from '../components/Screen';
import { useHomeFilter } from '../hooks/useHomeFilter';
import { usePalette } from '../hooks/usePalette';
import { EMPTY_FILTER } from '../model/filters';
import type { DrawerRoute, StackRoutes } from '../model/routes';
import { homeFilterStore } from '../store/homeFilter';
import { layout } from '../theme/layout';
import { space } from '../theme/tokens';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { labelIds } = useHomeFilter();
  const isOpen = useDrawerStatus() === 'open';
  const currentRoute = state.routeNames[state.index];

  function goToRoute(route: DrawerRoute | keyof StackRoutes): void {
    navigation.closeDrawer();
    navigation.navigate(route);
  }

  function showHome(filterLabelIds: string[]): void {
    homeFilterStore.setState({ ...EMPTY_FILTER, labelIds: filterLabelIds });
    goToRoute('Home');
  }

  return (
    <InertView role="navigation" inert={!isOpen} style={layout.fill}>
      <Screen backgroundColor={palette.surface}>
        <View style={[layout.row, styles.brand]}>
          <AppMark size={32} />
          <AppText variant="headline">{t('common.appName')}</AppText>
        </View>
        <ScrollView>
          <DrawerRow
            icon="note"
            label={t('home.title')}
            isCurrent={currentRoute === 'Home' && labelIds.length === 0}
            onPress={() => showHome([])}
          />
          <DrawerRow
            icon="agenda"
            label={t('agenda.title')}
            isCurrent={currentRoute === 'Agenda'}
            onPress={() => goToRoute('Agenda')}
          />
          <Divider />
          <DrawerLabels
            isDrawerOpen={isOpen}
            currentIds={currentRoute === 'Home' ? labelIds : []}
            onSelect={(labelId) => showHome([labelId])}
          />
          <DrawerRow icon="edit" label={t('labels.edit')} onPress={() => goToRoute('Labels')} />
          <Divider />
          <DrawerRow
            icon="archive"
            label={t('archive.title')}
            isCurrent={currentRoute === 'Archive'}
            onPress={() => goToRoute('Archive')}
          />
          <DrawerRow
            icon="trash"
            label={t('trash.title')}
            isCurrent={currentRoute === 'Trash'}
            onPress={() => goToRoute('Trash')}
          />
        </ScrollView>
        <View style={styles.footer}>
          <Divider />
          <DrawerRow
            icon="settings"
            label={t('settings.title')}
            onPress={() => goToRoute('Settings')}
          />
        </View>
      </Screen>
    </InertView>
  );
}

const styles = StyleSheet.create({
  brand: { gap: space.md, padding: space.lg },
  footer: { paddingBottom: space.sm },
});
