import { monthNamed } from '../words/calendarWords';
import { phrases, plainWords } from '../words/phrases';

const BEFORE_AN_HOUR = phrases('at, a, as, las, um, alle, om, kl, klo, в, о');

const marksIn = (gap: string): string => gap.replace(/[^-–—/&+@.]/g, '');
const hasMonth = (gap: string): boolean => plainWords(gap).split(' ').some(monthNamed);

/**
 * Whether the last two digits of a date stand where a year would. In "18-19 May", "May 18-19" and
 * "20/05 19" they are a second day or an hour, which shows in the uneven marks between the parts.
 */
export function endsInShortYear(date: string): boolean {
  const [lead = '', first = '', second = '', tail] = date.split(/\d+/);
  if (tail !== undefined) {
    if (/[月월]/.test(first)) return false;
    // 20/5-26 is Scandinavian.
    return marksIn(first) === marksIn(second) || (first === '/' && second === '-');
  }
  if (hasMonth(second) || BEFORE_AN_HOUR.occurIn(plainWords(first))) return false;
  if (hasMonth(first)) return marksIn(first).replace(/\./g, '').length % 2 === 0;
  return marksIn(first) === '' || lead.endsWith(first);
}
