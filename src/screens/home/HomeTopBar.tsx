import { DrawerActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePalette } from '../../hooks/usePalette';
import { useServices, useSetting } from '../../hooks/useServices';
import { SORT_ORDERS } from '../../model/settings';
import { openOverlay } from '../../store/overlays';
import { layout } from '../../theme/layout';
import { radius, size, space } from '../../theme/tokens';

export function HomeTopBar(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { navigation } = useAppNavigation();
  const { changeSettings } = useServices();
  const sort = useSetting('sort');
  const otherViewMode = useSetting('viewMode') === 'grid' ? 'list' : 'grid';
  const pillStyle = [
    styles.pill,
    { backgroundColor: palette.surface, borderColor: palette.border },
  ];

  const openSortSheet = (): void =>
    openOverlay(
      <ChoiceSheet
        title={t('sort.heading')}
        choices={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        selected={sort}
        onSelect={(value) => changeSettings({ sort: value })}
      />,
    );

  return (
    <View style={[layout.topBar, styles.bar]}>
      <IconButton
        icon="menu"
        label={t('common.menu')}
        style={pillStyle}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      <Touchable
        style={[layout.row, pillStyle, styles.search]}
        onPress={() => navigation.navigate('Search')}
      >
        <Icon name="search" size={18} />
        <AppText tone="quiet" numberOfLines={1} style={layout.shrink}>
          {t('search.title')}
        </AppText>
      </Touchable>
      <IconButton
        icon={otherViewMode}
        label={t(`view.${otherViewMode}`)}
        onPress={() => changeSettings({ viewMode: otherViewMode })}
      />
      <IconButton icon="sort" label={t('home.sort')} onPress={openSortSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingStart: space.lg },
  search: {
    flex: 1,
    minHeight: size.touchTarget,
    marginStart: space.sm,
    marginEnd: space.xs,
    paddingHorizontal: space.md,
  },
  pill: { borderWidth: 1, borderRadius: radius.pill },
});
