import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { LiveText } from '../LiveText';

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
      <LiveText
        variant="screenTitle"
        style={layout.fill}
        text={t('selection.count', { count: selectedCount })}
      />
      <Button variant="plain" label={t('selection.selectAll')} onPress={onSelectAll} />
    </View>
  );
}
