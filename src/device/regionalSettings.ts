import { getCalendars, getLocales } from 'expo-localization';

import type { RegionalSettings } from '../ports/system';

export function getRegionalSettings(): RegionalSettings {
  const [calendar] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization counts weekdays from 1, which is Sunday.
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
  };
}
