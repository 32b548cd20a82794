import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ChoiceSheet, type ChoiceSheetProps } from './ChoiceSheet';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { ListRow } from './ListRow';
import { openOverlay } from '../store/overlays';
import { layout } from '../theme/layout';

/** A row that shows the current choice, and opens a sheet with the others. */
export function SelectRow<Value>({
  icon,
  ...sheet
}: ChoiceSheetProps<Value> & { icon: IconName }): ReactNode {
  const selectedChoice = sheet.choices.find(({ value }) => value === sheet.selected);

  return (
    <ListRow
      icon={icon}
      label={sheet.title}
      trailing={
        <View style={[layout.row, styles.value]}>
          <AppText tone="quiet" numberOfLines={1} style={layout.shrink}>
            {selectedChoice?.label}
          </AppText>
          <Icon name="expand" size={18} />
        </View>
      }
      onPress={() => openOverlay(<ChoiceSheet {...sheet} />)}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '56%' },
});
