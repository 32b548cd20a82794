import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from './index';
import type { NoteDate } from '../model/note';
import { getStartTime } from '../model/noteDate';
import type { RegionalSettings } from '../ports/system';

type Instant = Date | number;

/** Some regions default to another calendar or other digits, which the month grid does not use. */
const MONTH_GRID_CONVENTIONS = { calendar: 'gregory', numberingSystem: 'latn' };

const FORMAT_OPTIONS = {
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  fullDay: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'narrow' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDuration(minutes: number): string {
  const isWholeHours = minutes > 0 && minutes % 60 === 0;
  return isWholeHours
    ? i18n.t('date.hours', { count: minutes / 60 })
    : i18n.t('date.minutes', { count: minutes });
}

// Constructing a DateTimeFormat is slow, above all in Hermes.
const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Formats dates in the app's language, with the phone's clock setting and first weekday. */
export class DateFormatter {
  readonly locale: string;

  constructor(
    language: string,
    readonly regional: RegionalSettings,
  ) {
    this.locale = regional.languageTags.find((tag) => tag.split('-')[0] === language) ?? language;
  }

  formatAs(style: keyof typeof FORMAT_OPTIONS, instant: Instant): string {
    // A format keeps the time zone that it was created in, so the key includes the current offset.
    const key = `${this.locale}/${style}/${new Date().getTimezoneOffset()}`;
    const format =
      formatCache.get(key) ??
      new Intl.DateTimeFormat(this.locale, { ...FORMAT_OPTIONS[style], ...MONTH_GRID_CONVENTIONS });
    formatCache.set(key, format);
    return format.format(instant);
  }

  formatTime(instant: Instant): string {
    return this.formatAs(this.regional.uses24HourClock ? 'time24' : 'time12', instant);
  }

  formatDay(instant: Instant): string {
    const now = Date.now();
    const dayOffset = differenceInCalendarDays(instant, now);
    if (dayOffset === -1) return i18n.t('date.yesterday');
    if (dayOffset === 0) return i18n.t('date.today');
    if (dayOffset === 1) return i18n.t('date.tomorrow');
    return this.formatAs(isSameYear(instant, now) ? 'day' : 'dayWithYear', instant);
  }

  formatNoteDate(date: NoteDate): string {
    return date.allDay ? this.formatDay(getStartTime(date)) : this.formatDayAndTime(date.startAt);
  }

  formatTimeSpan(date: NoteDate): string {
    return date.allDay
      ? i18n.t('date.allDay')
      : `${this.formatTime(date.startAt)} – ${this.formatTime(date.endAt)}`;
  }

  formatDayAndTime(instant: Instant): string {
    return i18n.t('date.dayAndTime', {
      day: this.formatDay(instant),
      time: this.formatTime(instant),
    });
  }
}
