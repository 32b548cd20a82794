import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isThisMonth } from 'date-fns/isThisMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AgendaDayHeading } from './AgendaDayHeading';
import { AgendaEntryRow } from './AgendaEntryRow';
import { CalendarAccessOffer } from './CalendarAccessOffer';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MonthGrid } from '../../components/MonthGrid';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { readAgendaNotes } from '../../db/schedule';
import { useEventsWithoutNotes } from '../../hooks/useCalendarData';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { type AgendaEntry, buildAgenda } from '../../model/agenda';
import { parseDayKey, toDayKey } from '../../model/days';
import { cacheKeys } from '../../store/queryClient';
import { layout } from '../../theme/layout';

/** A string is the heading of that day. The selected day is listed even if it is empty. */
function listRowsFrom(
  selectedDay: string,
  agenda: Map<string, AgendaEntry[]>,
): (string | AgendaEntry)[] {
  const days = [selectedDay, ...[...agenda.keys()].filter((day) => day > selectedDay)];
  return days.flatMap((day) => [day, ...(agenda.get(day) ?? [])]);
}

function listDotColors(entries: readonly AgendaEntry[]): number[] {
  const notes = new Set(entries.flatMap((entry) => (entry.type === 'event' ? [] : entry.note)));
  return [...notes].map((note) => note.colorId);
}

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedDay, setSelectedDay] = useState(() => toDayKey(Date.now()));
  const month = startOfMonth(parseDayKey(selectedDay));
  const range = { from: month.getTime(), to: endOfMonth(month).getTime() };

  const notes = useDatabaseQuery(
    cacheKeys.agenda(range),
    (reader) => readAgendaNotes(reader, range),
    useIsFocused(),
  );
  const { data: events, isError } = useEventsWithoutNotes(range);
  const agenda = buildAgenda(notes ?? [], events ?? [], range);

  const header = (
    <>
      <MonthGrid
        month={month}
        selection={{ from: selectedDay, to: selectedDay }}
        dots={new Map([...agenda].map(([day, entries]) => [day, listDotColors(entries)]))}
        onChangeMonth={(nextMonth) =>
          setSelectedDay(toDayKey(isThisMonth(nextMonth) ? Date.now() : nextMonth))
        }
        onSelectDay={setSelectedDay}
      />
      <CalendarAccessOffer />
      {isError && (
        <Banner
          isError
          icon="warning"
          message={t('errors.calendarFailed')}
          style={layout.gutterMargin}
        />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader leading="menu" title={t('agenda.title')}>
        <Button
          variant="plain"
          label={t('date.today')}
          onPress={() => setSelectedDay(toDayKey(Date.now()))}
        />
      </ScreenHeader>
      <View style={[layout.fill, layout.readableWidth]}>
        <FlashList
          data={listRowsFrom(selectedDay, agenda)}
          ListHeaderComponent={header}
          getItemType={(row) => typeof row}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: row }) =>
            typeof row === 'string' ? (
              <AgendaDayHeading day={row} isEmpty={!agenda.has(row)} />
            ) : (
              <AgendaEntryRow entry={row} />
            )
          }
        />
      </View>
    </Screen>
  );
}
