import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { setDay } from 'date-fns/setDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { DayCell } from './DayCell';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { buildMonthWeeks, type DayRange, toDayKey } from '../model/days';
import { layout } from '../theme/layout';
import { space } from '../theme/tokens';

interface MonthGridProps {
  /** Any time in the month to show. */
  month: Date;
  selection: DayRange | null;
  /** Maps a day to the color ids of its dots. */
  dots?: Map<string, number[]>;
  onChangeMonth: (month: Date) => void;
  onSelectDay: (day: string) => void;
}

export function MonthGrid({
  month,
  selection,
  dots,
  onChangeMonth,
  onSelectDay,
}: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { firstWeekday } = dates.regional;
  const weekdays = Array.from({ length: 7 }, (_, index) =>
    addDays(setDay(month, firstWeekday), index),
  );

  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <LiveText
          role="heading"
          variant="title"
          style={layout.fill}
          text={dates.formatAs('month', month)}
        />
        <IconButton
          icon="previous"
          label={t('date.previousMonth')}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="next"
          label={t('date.nextMonth')}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weekdays.map((weekday, index) => (
          <AppText
            key={index}
            variant="caption"
            tone="quiet"
            style={[layout.fill, layout.centerText]}
          >
            {dates.formatAs('weekday', weekday)}
          </AppText>
        ))}
      </View>
      {buildMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) =>
            date ? (
              <DayCell
                key={index}
                date={date}
                label={dates.formatAs('fullDay', date)}
                selection={selection}
                dotColorIds={dots?.get(toDayKey(date))}
                onSelect={onSelectDay}
              />
            ) : (
              <View key={index} style={layout.fill} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 6 },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: space.lg - 6 },
  week: { flexDirection: 'row' },
});
