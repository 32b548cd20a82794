import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

interface SelectionHeaderProps {
  selectedCount: number;
  onSelectAll: () => unknown;
  onClear: () => void;
}

export function SelectionHeader({
  selectedCount,
  onSelectAll,
  onClear,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={layout.topBar}>
      <IconButton icon="close" label={t('selection.clear')} onPress={onClear} />
      <AppText aria-live="polite" variant="screenTitle" style={layout.fill}>
        {t('selection.count', { count: selectedCount })}
      </AppText>
      <Button variant="plain" label={t('selection.selectAll')} onPress={onSelectAll} />
    </View>
  );
}
