import { isThisMonth } from 'date-fns/isThisMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { memo, type ReactNode } from 'react';

import { MonthGrid } from '../../components/MonthGrid';
import { groupEntriesByDay, type NoteEntry } from '../../model/agenda';
import { parseDayKey, toDayKey } from '../../model/days';

interface AgendaMonthProps {
  selectedDay: string;
  entries: readonly NoteEntry[];
  onSelectDay: (day: string) => void;
}

function listDotColors(entries: readonly NoteEntry[]): number[] {
  return [...new Set(entries.map((entry) => entry.note))].map((note) => note.colorId);
}

export const AgendaMonth = memo(function AgendaMonth({
  selectedDay,
  entries,
  onSelectDay,
}: AgendaMonthProps): ReactNode {
  return (
    <MonthGrid
      month={startOfMonth(parseDayKey(selectedDay))}
      selection={{ from: selectedDay, to: selectedDay }}
      dots={
        new Map(
          [...groupEntriesByDay(entries)].map(([day, dayEntries]) => [
            day,
            listDotColors(dayEntries),
          ]),
        )
      }
      onChangeMonth={(month) => onSelectDay(toDayKey(isThisMonth(month) ? Date.now() : month))}
      onSelectDay={onSelectDay}
    />
  );
});
