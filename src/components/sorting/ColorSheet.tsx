import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorNamesSheet } from './ColorNamesSheet';
import { useColorNames } from '../../hooks/useColorNames';
import { useOverlay } from '../../hooks/useOverlay';
import { usePalette } from '../../hooks/usePalette';
import { openOverlay } from '../../store/overlays';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

interface ColorSheetProps {
  selectedId: number | null;
  onSelect: (colorId: number) => unknown;
}

export function ColorSheet({ selectedId, onSelect }: ColorSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { close } = useOverlay();
  const { getBuiltInName, getColorName } = useColorNames();

  return (
    <Sheet title={t('tools.color')}>
      <View role="radiogroup" aria-label={t('tools.color')} style={styles.grid}>
        {palette.noteColors.map((backgroundColor, colorId) => (
          <Touchable
            key={colorId}
            role="radio"
            aria-checked={colorId === selectedId}
            aria-label={[...new Set([getColorName(colorId), getBuiltInName(colorId)])].join(', ')}
            style={styles.option}
            onPress={() => {
              close();
              return onSelect(colorId);
            }}
          >
            <View
              style={[
                layout.touchTarget,
                styles.swatch,
                { backgroundColor, borderColor: palette.fieldBorder },
                colorId === selectedId && { borderWidth: 2, borderColor: palette.accent },
              ]}
            >
              {colorId === selectedId && <Icon name="check" tone="accentText" />}
            </View>
            <AppText variant="caption" tone="quiet" numberOfLines={1}>
              {getColorName(colorId)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Divider />
      <ListRow
        icon="edit"
        label={t('colorNames.title')}
        onPress={() => openOverlay(<ColorNamesSheet />)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.sm },
  option: {
    width: '25%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
  },
  swatch: { borderWidth: 1, borderRadius: radius.pill },
});
