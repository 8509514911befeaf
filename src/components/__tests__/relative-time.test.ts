import { formatRelativeTime } from '../relative-time';

const NOW_MS = new Date('2027-03-12T15:00:00').getTime();

it.each([
  ['2027-03-12T15:10:00', 'Just now'],
  ['2027-03-12T14:59:30', 'Just now'],
  ['2027-03-12T14:58:00', '2 min ago'],
  ['2027-03-12T11:30:00', '3 h ago'],
  ['2027-03-11T23:00:00', 'Yesterday'],
  ['2027-03-08T09:00:00', 'Monday'],
  ['2027-02-01T09:00:00', '1 Feb'],
  ['2026-12-12T09:00:00', '12 Dec 2026'],
])('formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, NOW_MS)).toBe(expectedText);
});
