import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingButton } from './FloatingButton';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/icons';
import { ModalRegion } from '../../components/ModalRegion';
import { useOverlay } from '../../hooks/useOverlay';
import { FLOATING_SHADOW, radius, size, space } from '../../theme/tokens';

export interface CreateAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The first action is drawn lowest, nearest the thumb. */
export function CreateMenu({ actions }: { actions: readonly CreateAction[] }): ReactNode {
  const { t } = useTranslation();
  const { isClosing, close } = useOverlay();
  const paddingBottom = useSafeAreaInsets().bottom + size.floatingButton + space.xl + space.lg;

  if (isClosing) return null;
  return (
    <ModalRegion role="dialog" title={t('home.create')} style={[styles.menu, { paddingBottom }]}>
      {actions.map(({ icon, label, onPress }) => (
        <Button
          key={icon}
          variant="outlined"
          icon={icon}
          label={label}
          style={styles.action}
          onPress={() => {
            close();
            onPress();
          }}
        />
      ))}
      <FloatingButton icon="close" aria-label={t('common.close')} onPress={close} />
    </ModalRegion>
  );
}

const styles = StyleSheet.create({
  menu: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: size.cardGap,
    paddingHorizontal: space.xl,
  },
  action: {
    minHeight: size.sheetRow,
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
