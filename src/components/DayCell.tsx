import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Touchable } from './Touchable';
import { usePalette } from '../hooks/usePalette';
import { type DayRange, toDayKey } from '../model/days';
import { radius, size, space } from '../theme/tokens';

const MAX_DOT_COUNT = 4;

interface DayCellProps {
  date: Date;
  label: string;
  selection: DayRange | null;
  dotColorIds?: readonly number[];
  onSelect: (day: string) => void;
}

export function DayCell({
  date,
  label,
  selection,
  dotColorIds = [],
  onSelect,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const day = toDayKey(date);
  const isRangeEnd = day === selection?.from || day === selection?.to;
  const isSelected = selection !== null && day >= selection.from && day <= selection.to;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        dotColorIds.length > 0
          ? `${label}, ${t('note.count', { count: dotColorIds.length })}`
          : label
      }
      style={styles.cell}
      onPress={() => onSelect(day)}
    >
      <View
        style={[
          styles.circle,
          isToday(date) && { borderWidth: 1, borderColor: palette.accent },
          isSelected && { backgroundColor: isRangeEnd ? palette.accent : palette.tint },
        ]}
      >
        <AppText
          variant="detail"
          tone={isRangeEnd ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.6}
        >
          {date.getDate()}
        </AppText>
      </View>
      <View style={styles.dots}>
        {dotColorIds.slice(0, MAX_DOT_COUNT).map((colorId, index) => (
          <ColorDot key={index} colorId={colorId} diameter={6} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xxs,
  },
  circle: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  dots: { flexDirection: 'row', gap: space.xxs, height: 6 },
});
