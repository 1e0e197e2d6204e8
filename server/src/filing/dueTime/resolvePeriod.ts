import { DateTime } from 'luxon';
import type { DueDate } from './resolveCalendarDate';
import { MONTH_PATTERN, MONTHS } from './vocabulary';

type Period = { firstDay: DateTime; lastDay: DateTime };

const PERIOD = new RegExp(
  `^(?:(?:in|over|during|early|start of|beginning of) )*(end of )?(?:(this|next) )?(week|weekend|month|year|${MONTH_PATTERN})$`,
);

/** `offset` is 0 for the current period and 1 for the one after it. */
function getPeriod(name: string, today: DateTime, offset: number): Period {
  if (name === 'week' || name === 'weekend') {
    const week = today.plus({ weeks: offset });
    return name === 'week'
      ? {
          firstDay: week.set({ weekday: 1 }),
          lastDay: week.set({ weekday: 5 }),
        }
      : {
          firstDay: week.set({ weekday: 6 }),
          lastDay: week.set({ weekday: 7 }),
        };
  }
  const unit = name === 'year' ? 'year' : 'month';
  const firstDay = MONTHS.includes(name)
    ? DateTime.utc(today.year + offset, MONTHS.indexOf(name) + 1)
    : today.startOf(unit).plus({ [unit]: offset });
  return { firstDay, lastDay: firstDay.endOf(unit).startOf('day') };
}

/** Resolves "next week", "in march" or "end of month" to a day that is not past. */
export function resolvePeriod(
  dateText: string,
  today: DateTime,
): DueDate | null {
  const [, endOf, modifier, name] = PERIOD.exec(dateText) ?? [];
  if (!name) {
    return null;
  }
  const current = getPeriod(name, today, 0);
  // "Next march", said in January, is two months away.
  const isUpcomingMonth = MONTHS.includes(name) && current.firstDay > today;
  const isNext =
    current.lastDay < today || (modifier === 'next' && !isUpcomingMonth);
  const { firstDay, lastDay } = isNext ? getPeriod(name, today, 1) : current;
  return {
    date: endOf ? lastDay : DateTime.max(firstDay, today),
    reviewReason: 'No exact day given',
  };
}
