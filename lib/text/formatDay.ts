import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { commonStrings } from '@/constants/strings/common';

/** Returns "Today", "Yesterday", "4 Jan" or, for another year, "4 Jan 2025". */
export function formatDay(timestamp: string): string {
  if (isToday(timestamp)) return commonStrings.today;
  if (isYesterday(timestamp)) return commonStrings.yesterday;
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}
