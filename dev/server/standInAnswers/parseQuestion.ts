import { normalizeText } from '@curbnote/common';
import { DateTime } from 'luxon';
import { MODEL_TIME_FORMAT } from '../../../server/src/ai/questions/QuestionAnswerer';

export type ParsedQuestion = {
  text: string;
  topic: 'out_of_scope' | 'tasks' | 'history' | 'notes' | 'details';
  isCrossClient: boolean;
  hasSingleAnswer: boolean;
  /** The distinctive words, and the words of records that they imply. */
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
/** Matches the records of most clients. */
const PROPERTY_WORD = /^(?:home|house)s?$/;
const TASKS =
  /\b(?:owe|promised?|due|overdue|tasks?|to-? ?dos?|reminders?|scheduled?|follow[- ]?ups?|coming up|what'?s (?:on|next)|(?<!clients do )i (?:have|need to))\b/;
const TASK_VERBS = ['call', 'email', 'meet', 'send', 'text'];
const HISTORY =
  /\b(?:before|previous(?:ly)?|earlier|original(?:ly)?|used to|history|changed?|old)\b/;
const NOTES = /\b(?:why|say|said|where\b.*\bfrom)\b/;

const PATTERN_BY_IMPLIED_WORD = {
  budget:
    /\b(?:afford|spend|pay|price range|(?:over|under|above|below|between|least) \$?\d\S*)\b/,
  area: /\b(?:where|neighbou?rhoods?|location)\b/,
  timing: /\b(?:timeline|when\b.*\b(?:move|moving|buy|close|sell|by))\b/,
  phone: /\b(?:number|cell)\b/,
  loved: /\b(?:house|home|place) did\b.*\blike\b/,
};

const STOP_WORDS = new Set(
  `a about again all an and any anybody anyone anything are at be before brief by can catch
  change changed client clients current detail details did do does earlier everything find for
  get give had has have he her him his history how i in info is it know last latest like
  look looking many me much my need needs now of old on or original previous recap remind s
  said say she show summarize summary tell that the their them they this time to um up want wants
  was we were what whats when where which who whos whose why will with you`.split(
    /\s+/,
  ),
);

function listKeywords(text: string): string[] {
  const words = normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter(word => !STOP_WORDS.has(word));
}

/** Returns the keywords of `text`, with "move", "moves" and "moving" as "mov". */
export function listStems(text: string): string[] {
  return listKeywords(text).map(word =>
    word.replace(/(?<=...)(?:ing|ed|es?|(?<!s)s)$/, ''),
  );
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
  if (HISTORY.test(text)) {
    return 'history';
  }
  return NOTES.test(text) ? 'notes' : 'details';
}

export function parseQuestion(question: string): ParsedQuestion {
  const text = normalizeText(question);
  const isCrossClient = CROSS_CLIENT.test(text);
  const impliedWords = Object.entries(PATTERN_BY_IMPLIED_WORD)
    .filter(([, pattern]) => pattern.test(text))
    .map(([word]) => word);
  const topic = getTopic(text, isCrossClient);
  const keywords = [...listKeywords(text), ...impliedWords].filter(
    word => !(isCrossClient && PROPERTY_WORD.test(word)),
  );
  return {
    text,
    topic,
    isCrossClient,
    hasSingleAnswer: /est budget\b/.test(text),
    keywords:
      topic === 'tasks'
        ? keywords.filter(word => TASK_VERBS.includes(word))
        : keywords,
  };
}
