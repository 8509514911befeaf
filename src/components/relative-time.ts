import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "Just now", "2 min ago", "3 h ago", "Yesterday", "Monday", "12 Dec" or "12 Dec 2025". */
export function formatRelativeTime(timestamp: string, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, timestamp);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(nowMs, timestamp);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return format(timestamp, 'EEEE');
  return format(timestamp, isSameYear(nowMs, timestamp) ? 'd MMM' : 'd MMM y');
}
