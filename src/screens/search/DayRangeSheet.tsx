import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { MonthGrid } from '../../components/MonthGrid';
import { Sheet } from '../../components/Sheet';
import type { DayRange } from '../../model/days';
import { layout } from '../../theme/layout';

/** A second day extends a one-day range. Any other press starts a new range. */
function extendRange(range: DayRange | null, day: string): DayRange {
  if (!range || range.from !== range.to) return { from: day, to: day };
  return day < range.from ? { from: day, to: range.to } : { from: range.from, to: day };
}

export function DayRangeSheet({ onChange }: { onChange: (range: DayRange) => void }): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => new Date());
  const [range, setRange] = useState<DayRange | null>(null);

  function selectDay(day: string): void {
    const nextRange = extendRange(range, day);
    setRange(nextRange);
    onChange(nextRange);
  }

  return (
    <Sheet title={t('search.dateRange')} closeLabel={t('common.done')}>
      <AppText variant="help" tone="quiet" style={layout.gutterMargin}>
        {t('search.dateRangeHelp')}
      </AppText>
      <MonthGrid month={month} selection={range} onChangeMonth={setMonth} onSelectDay={selectDay} />
    </Sheet>
  );
}
