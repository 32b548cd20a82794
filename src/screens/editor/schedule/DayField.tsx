import { addDays } from 'date-fns/addDays';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MonthGrid } from '../../../components/MonthGrid';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { parseDayKey, toDayKey } from '../../../model/days';
import { layout } from '../../../theme/layout';

const PRESETS = [
  { name: 'today', dayOffset: 0 },
  { name: 'tomorrow', dayOffset: 1 },
  { name: 'nextWeek', dayOffset: 7 },
] as const;

interface DayFieldProps {
  day: string;
  onChange: (day: string) => void;
}

export function DayField({ day, onChange }: DayFieldProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [today] = useState(() => new Date());
  const [openMonth, setOpenMonth] = useState<Date | null>(null);

  function selectDay(selectedDay: string): void {
    setOpenMonth(null);
    onChange(selectedDay);
  }

  return (
    <>
      <View style={[layout.wrap, layout.gutterMargin]}>
        {PRESETS.map(({ name, dayOffset }) => {
          const presetDay = toDayKey(addDays(today, dayOffset));
          return (
            <Chip
              key={name}
              label={t(`date.${name}`)}
              isSelected={presetDay === day}
              onPress={() => selectDay(presetDay)}
            />
          );
        })}
      </View>
      <ListRow
        icon="calendar"
        label={dates.formatAs('fullDay', parseDayKey(day))}
        aria-expanded={openMonth !== null}
        trailing={<Icon name="expand" size={18} />}
        onPress={() => setOpenMonth(openMonth ? null : parseDayKey(day))}
      />
      {openMonth && (
        <MonthGrid
          month={openMonth}
          selection={{ from: day, to: day }}
          onChangeMonth={setOpenMonth}
          onSelectDay={selectDay}
        />
      )}
    </>
  );
}
