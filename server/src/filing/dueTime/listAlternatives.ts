import { splitDuePhrase, type DueParts } from './splitDuePhrase';
import { MONTH_PATTERN, WEEKDAY_PATTERN } from './vocabulary';

const TIME = '\\d{1,2}(?::\\d{2})?';
const TIME_RANGE = new RegExp(
  `(?:between |from )?(?<![\\w/:.-]|${MONTH_PATTERN} )(${TIME}(?: ?[ap]m)?|noon)(?: (?:and|to|or|until) | ?- ?)(${TIME}(?: ?[ap]m)?|noon)(?![\\w/:.-])`,
);
const WEEKDAY_PAIR = new RegExp(
  `(${WEEKDAY_PATTERN})(?: or |[/-])(${WEEKDAY_PATTERN})`,
);

function splitAlternatives(phrase: string): string[] {
  const pair = [WEEKDAY_PAIR, TIME_RANGE].find(pattern => pattern.test(phrase));
  if (!pair) {
    return phrase.split(' or ');
  }
  return [phrase.replace(pair, 'at $1'), phrase.replace(pair, 'at $2')];
}

/** Gives the start of "8 to 9pm" the meridiem of its end, unlike "11 to 1pm". */
function inheritMeridiem(first: DueParts, last: DueParts): DueParts['clock'] {
  if (!first.clock || !last.clock || first.clock.meridiem) {
    return first.clock;
  }
  return first.clock.hour % 12 <= last.clock.hour % 12
    ? { ...first.clock, meridiem: last.clock.meridiem }
    : first.clock;
}

/**
 * Returns the parts of each time that a normalized phrase offers: usually one,
 * and two for "tuesday or wednesday at 3" or "between 2 and 4".
 */
export function listAlternatives(phrase: string): DueParts[] {
  const alternatives = splitAlternatives(phrase).map(splitDuePhrase);
  const first = alternatives[0];
  const last = alternatives[alternatives.length - 1];
  return alternatives.map(parts => ({
    ...(parts.clock || parts.dayPart
      ? { ...parts, clock: inheritMeridiem(parts, last) }
      : last),
    dateText: parts.dateText || first.dateText || last.dateText,
  }));
}
