import { normalizeText } from '@curbnote/common';
import { DateTime } from 'luxon';
import { MODEL_TIME_FORMAT } from '../../../server/src/ai/questions/QuestionAnswerer';

export type ParsedQuestion = {
  text: string;
  topic: 'out_of_scope' | 'tasks' | 'history' | 'details';
  isCrossClient: boolean;
  /** Stems of the distinctive words, and of the fact labels that they imply. */
  keywords: string[];
};

const OUT_OF_SCOPE_PATTERNS = [
  /^(?:(?:please|can you|could you) )*(?:text|e-?mail|message|send|call|draft|write|tell(?! me))\b(?! (?:for|of|address)\b)/,
  /\b(?:find|search|show|look up|get|match|recommend|any)\b.*\b(?:(?:home|house|listing|condo|townhome|apartment|bedroom)s?|propert(?:y|ies))\b(?!.*\b(?:liked?|loved?|saw|said|wants?|promised?|owe)\b)/,
  /\b(?:on the market|for sale|mls|zillow|zestimate|property tax(?:es)?|mortgage rates?|worth|weather)\b/,
  /\b(?:pull|run|find|get)\b.*\bcomps\b/,
];
const CROSS_CLIENT =
  /\b(?:whos?|whose|any(?:one|body)|every(?:one|body)|clients|buyers)\b/;
const TASKS =
  /\b(?:owe|promised?|due|overdue|tasks?|to-? ?dos?|reminders?|scheduled?|follow[- ]?ups?|coming up|what'?s on|i (?:have|need to))\b/;
const HISTORY =
  /\b(?:before|previous(?:ly)?|earlier|original(?:ly)?|used to|history|changed?|old)\b/;

const PATTERN_BY_LABEL = {
  budget:
    /\b(?:afford|spend|price range|(?:over|under|above|below|between|least) \$?\d\S*)\b/,
  area: /\b(?:where|neighbou?rhoods?|location)\b/,
  timing: /\b(?:timeline|when\b.*\b(?:move|moving|buy|close|sell|by))\b/,
  phone: /\b(?:number|cell)\b/,
};

const STOP_WORDS = new Set(
  `a about again all an and any anybody anyone anything are at be before brief by can catch
  change changed client clients current detail details did do does earlier everything find for
  from get give had has have he her him his history how i in info is it know latest like
  look looking many me much my need needs now of old on or original previous recap remind s
  said say she show summarize summary tell that the their them they this to um up want wants
  was we were what whats when where which who whos whose why will with you`.split(
    /\s+/,
  ),
);

/** Returns the words of `text` without a plural or possessive "s". */
export function listStems(text: string): string[] {
  const words = normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .filter(word => !STOP_WORDS.has(word))
    .map(word => word.replace(/(?<=..[^s])s$/, ''));
}

export function parseModelTime(time: string): DateTime {
  return DateTime.fromFormat(time, MODEL_TIME_FORMAT, {
    zone: 'utc',
    locale: 'en-US',
  });
}

function getTopic(
  text: string,
  isCrossClient: boolean,
): ParsedQuestion['topic'] {
  if (
    !isCrossClient &&
    OUT_OF_SCOPE_PATTERNS.some(pattern => pattern.test(text))
  ) {
    return 'out_of_scope';
  }
  if (TASKS.test(text)) {
    return 'tasks';
  }
  return HISTORY.test(text) ? 'history' : 'details';
}

export function parseQuestion(question: string): ParsedQuestion {
  const text = normalizeText(question);
  const isCrossClient = CROSS_CLIENT.test(text);
  const labels = Object.entries(PATTERN_BY_LABEL)
    .filter(([, pattern]) => pattern.test(text))
    .map(([label]) => label);
  return {
    text,
    topic: getTopic(text, isCrossClient),
    isCrossClient,
    keywords: [...listStems(text), ...labels],
  };
}
