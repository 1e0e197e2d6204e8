import { findAmountPhrases, parseAmount, type FactKey } from '@curbnote/common';
import type { ExtractedFact } from '../../../server/src/ai/NoteExtractor';
import {
  listSpellings,
  MONTHS,
} from '../../../server/src/filing/dueTime/vocabulary';
import { capitalizeText, findPhrase } from './phrases';

/** An amount with none of these cues is the budget. */
const CUE_BY_AMOUNT_LABEL = {
  'Pre-approval': /approv/i,
  'Down payment': /down ?(?:payment|pmt)|(?:\dk?|grand|thousand) down\b/i,
  'Earnest money': /\bemd\b|earnest/i,
  Offer: /offer/i,
  'List price': /\blist|asking/i,
  'HOA limit': /\bhoa\b(?<!no hoa)/i,
  'Mortgage payoff': /payoff|owes/i,
};
const BUDGET_CUE =
  /\b(?:budget|spend|afford|max|(?:go|up) to|(?=(?:low|mid|high) ))(.+)/i;

const PATTERN_BY_CONTACT_LABEL = {
  Phone: /\(?\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b/,
  Email: /(?<!\S)[\w.+-]+@[\w.-]+\w/,
};
const PATTERN_BY_FEATURE_LABEL = {
  Bedrooms:
    /\b(?:\d|one|two|three|four|five|six)\+?[ -]?(?:bedrooms?|beds?|br|bd)\b/i,
  Bathrooms:
    /\b(?:\d(?:\.5)?|one|two|three|four)\+?[ -]?(?:bathrooms?|baths?|ba)\b/i,
  'Home type':
    /\b(?:condo|town(?:house|home)|ranch|bungalow|\w{2,4}plex|single[ -](?:family|story))\b/i,
  Garage: /\b(?:\w{1,5}[ -]car )?garage\b/i,
  Yard: /\b(?:(?:big|large|fenced|flat) )?(?:back ?)?yard\b/i,
  Schools: /\b(?:good|great|top) schools?\b/i,
  Basement: /\b(?:finished )?basement\b/i,
  Pool: /\bpool\b/i,
  HOA: /\bhoa$/i,
};
const NEGATION =
  /(?:\b(?:no|not|without|hates?)|n['’]t)(?: (?!but)\S+){0,3} $/i;
const WISH =
  /(no longer |n['’]t )?\b(?:wants?|needs?|likes|loves?|prefers?|must have|has to(?: have)?|insists on|looking for) (?!to )(?:an? |the )?(.+)|^(?:an? )?(.+) is a must/i;

const SEASONS = `${MONTHS.flatMap(listSpellings).join('|')}|spring|summer|fall|winter|christmas|thanksgiving|year|months?|weeks|days|school starts`;
const TIMING = new RegExp(
  `\\b(?:mov(?:e|ed|ing)|(?:buy|sell)(?:ing)?|close|sold|list|be in|lease|relocating|timeline|timing|market)\\b.{0,40}\\b(?:${SEASONS}|asap)\\b(?: \\d+\\w*)?`,
  'i',
);
const PROPER_NOUN = '\\p{Lu}\\p{Ll}+(?: (?:or |and )?\\p{Lu}\\p{Ll}+)*';
const AREA = new RegExp(
  `\\b(?:[Ii]n|near|around|prefers|likes|open to|[Ss]witching to|[Dd]ropped) (${PROPER_NOUN})|(?:looking in|open to|switching to) (\\p{Ll}{4,})|^(${PROPER_NOUN})$`,
  'gu',
);
const NOT_AN_AREA = new RegExp(
  `^(?:${SEASONS}|thanks|ok|okay|note|hi|hello|test)\\b`,
  'i',
);

function createFact(
  key: FactKey,
  label: string,
  sourceText: string,
  value: string = capitalizeText(sourceText),
): ExtractedFact {
  return {
    sourceText,
    key,
    label,
    operation: 'set',
    value,
    amountText: null,
    estimatedAmount: null,
  };
}

function extractAmount(clause: string): ExtractedFact[] {
  const options = { currency: 'USD', isHomePrice: true };
  const span = findAmountPhrases(clause, options).at(-1)?.span;
  const phrase = span
    ? clause.slice(span.start, span.end)
    : findPhrase(
        BUDGET_CUE.exec(clause)?.[1].trim() ?? '',
        words => parseAmount(words, options) !== null,
      );
  if (!phrase) {
    return [];
  }
  const isChange = clause.includes(`from ${phrase}`);
  const amountText = isChange ? phrase.replace(/.* to /, '') : phrase;
  const [label] =
    Object.entries(CUE_BY_AMOUNT_LABEL).find(([, cue]) => cue.test(clause)) ??
    [];
  const fact = createFact(
    label ? 'other' : 'budget',
    label ?? 'Budget',
    clause,
    amountText,
  );
  if (clause.includes(`by ${phrase}`)) {
    fact.operation = /down|lower|drop|cut/i.test(clause)
      ? 'decrease'
      : 'increase';
  }
  return [{ ...fact, amountText }];
}

function extractArea(clause: string, name: string | null): ExtractedFact[] {
  const area = Array.from(
    clause.matchAll(AREA),
    match => match[1] ?? match[2] ?? match[3],
  ).find(text => !NOT_AN_AREA.test(text) && !(name && text.includes(name)));
  if (!area) {
    return [];
  }
  const fact = createFact('area', 'Area', area);
  if (/\bdropped\b|no longer/i.test(clause)) {
    fact.operation = 'remove_item';
  } else if (/\balso\b|open to/i.test(clause)) {
    fact.operation = 'append';
  }
  return [fact];
}

function extractPreferences(clause: string): ExtractedFact[] {
  return Object.entries(PATTERN_BY_FEATURE_LABEL).flatMap(
    ([label, pattern]) => {
      const match = pattern.exec(clause);
      if (!match) {
        return [];
      }
      return NEGATION.test(clause.slice(0, match.index))
        ? createFact('preference', label, clause, `No ${match[0]}`)
        : createFact('preference', label, match[0]);
    },
  );
}

/** Files a wish that no other rule reads, labelled by its main noun. */
function extractWish(clause: string): ExtractedFact[] {
  const [, negation, object, subject] = WISH.exec(clause) ?? [];
  const wish = object ?? subject;
  if (!wish || /^[A-Z][a-z]/.test(object ?? '')) {
    return [];
  }
  const noun = wish
    .split(/ (?:and|near|with|for|in|on|to|that|because|so|now)\b/)[0]
    .replace(/.* /, '');
  const value = capitalizeText(negation ? `No ${wish}` : wish);
  return [createFact('preference', capitalizeText(noun), clause, value)];
}

export function extractFacts(
  clause: string,
  name: string | null,
): ExtractedFact[] {
  const timing = TIMING.exec(clause);
  const facts = [
    ...extractAmount(clause),
    ...extractArea(clause, name),
    ...(timing ? [createFact('timing', 'Timing', timing[0])] : []),
    ...extractPreferences(clause),
    ...Object.entries(PATTERN_BY_CONTACT_LABEL).flatMap(([label, pattern]) =>
      (pattern.exec(clause) ?? []).map(text =>
        createFact('other', label, text, text),
      ),
    ),
  ];
  const isRead = facts.some(({ key }) => key !== 'area');
  return isRead ? facts : [...facts, ...extractWish(clause)];
}
