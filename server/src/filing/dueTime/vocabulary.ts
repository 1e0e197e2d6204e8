/** In Luxon's order: a name's index plus one is its number. */
export const WEEKDAYS =
  'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
export const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export const WEEKDAY_PATTERN = `(?:${WEEKDAYS.join('|')})`;
export const MONTH_PATTERN = `(?:${MONTHS.join('|')})`;

const SPELLINGS_BY_WORD: Record<string, string[]> = {
  today: ['tdy', '2day'],
  tonight: ['tonite', '2nite'],
  tomorrow: ['tmrw', 'tmr', 'tmw', 'tmrow', 'tomorow', 'tommorow', 'tommorrow'],
  tuesday: ['tues'],
  wednesday: ['weds'],
  thursday: ['thur', 'thurs'],
  september: ['sept'],
  morning: ['morn'],
  afternoon: ['aft'],
  night: ['nite'],
  minute: ['min', 'mins', 'minutes'],
  hour: ['h', 'hr', 'hrs', 'hours'],
  day: ['days'],
  week: ['wk', 'wks', 'weeks'],
  weekend: ['wknd', 'wkend'],
  month: ['mo', 'mos', 'months'],
  year: ['yr', 'yrs', 'years'],
  business: ['biz', 'working'],
  next: ['nxt', 'following'],
  before: ['b4'],
  'end of week': ['eow'],
  'end of month': ['eom'],
};

/** Returns `word` and its other spellings. */
export function listSpellings(word: string): string[] {
  const hasThreeLetterForm = WEEKDAYS.includes(word) || MONTHS.includes(word);
  return [
    word,
    ...(SPELLINGS_BY_WORD[word] ?? []),
    ...(hasThreeLetterForm ? [word.slice(0, 3)] : []),
  ];
}

export const WORD_BY_SPELLING: ReadonlyMap<string, string> = new Map(
  [...WEEKDAYS, ...MONTHS, ...Object.keys(SPELLINGS_BY_WORD)].flatMap(word =>
    listSpellings(word).map(spelling => [spelling, word] as const),
  ),
);
