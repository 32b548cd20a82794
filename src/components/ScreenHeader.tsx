import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from '../theme/layout';

interface ScreenHeaderProps {
  title?: string;
  leading: 'back' | 'menu';
  children?: ReactNode;
}

export function ScreenHeader({ title, leading, children }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={layout.topBar}>
      <IconButton
        icon={leading}
        label={t(`common.${leading}`)}
        onPress={() =>
          leading === 'back' ? navigation.goBack() : navigation.dispatch(DrawerActions.openDrawer())
        }
      />
      {title && (
        <AppText role="heading" variant="screenTitle" numberOfLines={1} style={layout.fill}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
