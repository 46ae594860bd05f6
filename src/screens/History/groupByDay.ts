import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { i18n } from '../../locales/i18n';
import type { HistoryItem } from '../../stores/historyStore';

interface DaySection {
  /** The day's title, which is unique. */
  key: string;
  data: HistoryItem[];
}

function formatDay(date: Date): string {
  if (isToday(date)) return i18n.t('history.today');
  if (isYesterday(date)) return i18n.t('history.yesterday');
  return format(date, isThisYear(date) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

/** Groups `items`, which are sorted by `createdAt`, by calendar day in the phone's time zone. */
export function groupByDay(items: readonly HistoryItem[]): DaySection[] {
  const sections: DaySection[] = [];
  let previousDay = '';
  for (const item of items) {
    const date = new Date(item.createdAt);
    const day = date.toDateString();
    if (day !== previousDay) sections.push({ key: formatDay(date), data: [] });
    sections.at(-1)?.data.push(item);
    previousDay = day;
  }
  return sections;
}
