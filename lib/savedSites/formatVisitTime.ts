import { isToday } from 'date-fns/isToday';

import { formatDay } from '@/lib/text/formatDay';

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** Returns the time of day in the device's locale. */
export function formatVisitTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

export function formatVisitTimeOrDay(timestamp: string): string {
  return isToday(timestamp) ? formatVisitTime(timestamp) : formatDay(timestamp);
}
