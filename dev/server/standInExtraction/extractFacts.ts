import { findAmountPhrases, parseAmount, type FactKey } from '@curbnote/common';
import type { ExtractedFact } from '../../../server/src/ai/NoteExtractor';
import { capitalizeText, findPhrase } from './phrases';

const SEARCH_CUE =
  /\b(?:wants?|needs?|likes?|loves|hates|prefers?|must|look(?:ing)?|thinking|hoping|interested|open to|switching|dropped|ruled out|care|budget|max|approved|buy(?:ers?|ing)?|renting|(?:moving|relocating) to|lead|client|met|no)\b/i;

const AMOUNT_OPTIONS = { currency: 'USD', isHomePrice: true };
const CUE_BY_AMOUNT_LABEL = {
  'Pre-approval': /approv|pre-?qual/i,
  'Down payment': /down ?(?:payment|pmt)|put(?:ting)? down|\bdown$/i,
  'Earnest money': /\bemd\b|earnest/i,
  Counteroffer: /\bcounter(?:ed|offer)?\b/i,
  Offer: /\boffer/i,
  'List price': /\blist\b(?! of).* (?:at|for|price)|the price to/i,
  HOA: /(?<!no )\bhoa\b/i,
  Budget:
    /budget|spend|afford|\bmax\b|\brange|stretch|\bc(?:an|ould)\S* [gd]o\b/i,
};
const BEFORE_PRICE =
  /(?:^|\b(?:under|below|up to|around|looking|thinking|in|in the|now|(?:house|home|condo|apartment|bed).* for(?<!sell.*)))\W*$/i;
const UNITLESS_PRICE =
  /\b(?:budget|spend|afford|max|(?:go|up) to|(?:approved|list) (?:for|at)|thinking|under|in the)\b(.+)/i;
const AFTER_UNITLESS_PRICE = /^(?:$| (?:now|max|tops|maybe|and|but|in|for)\b)/i;

const COUNT =
  '(?:at least )?(?:\\d(?:-| or | to ))?(?:\\d(?:\\.5)?|one|two|three|four|five)\\+?[ -]?';
const PATTERN_BY_FEATURE_LABEL = {
  Bedrooms: `${COUNT}(?:bedrooms?|beds?|br|bd)`,
  Bathrooms: `${COUNT}(?:bathrooms?|baths?|ba)`,
  'Home type': 'condo|town(?:house|home)|(?:du|tri|four)plex|single.family',
  Layout: '(?:single|one).(?:story|level)|stairs',
  Garage: '(?:\\w{1,5}.car )?garage',
  Yard: '(?:(?:big|large|fenced|flat) )?(?:back ?)?yard',
  Schools: '(?:good|great|top) schools?',
  'Home office': 'home office',
  Basement: '(?:finished )?basement',
  Pool: 'pool',
  HOA: 'hoa$',
};
const NEGATION =
  /(?:\b(?:no|not|without|hates?|instead of)|n['’]t)(?: (?!but)\S+){0,4} $/i;
const WISH =
  /^(?:(?:s?he|they|is|are|said|also|really|now|no longer|\w+['’]\w+) )*(?:wants?|needs?|prefers?|would like|must have|it has to(?: have)?|looking for) (?!(?:to|the|me|it|that|this|be)\b)(?:an? )?(.+)/i;

const DATES =
  'jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|spring|summer|fall|winter|christmas|thanksgiving|year|(?<!a )months?|weeks|days|school starts|asap';
const TIMING = new RegExp(
  `(?:\\w*n['’o]t (?:\\w+ ){0,2})?\\b(?:mov(?:e|ing|ed in)|(?:buy|sell)(?:ing)?|close(?! to)|list|be in|lease|relocating|timeline|timing|on hold)\\b(?!.*\\b(?:last|ago)\\b).{0,40}\\b(?:${DATES})\\b(?: \\d+\\w*)?|^asap$|\\b(?:no|\\S*n['’o]t in a) (?:rush|hurry)`,
  'i',
);
const AREA =
  /(?:^|\b(?<!(?:(?:his|her|their|the) \w+|[Ww]orks?|[Ll]ives?|job) )(?:in|near|around|prefers|[Ll]ikes?|wants?|(?:[Oo]pen|[Ss]witching|mov\w+|relocating) to|looking at|[Dd]ropped|ruled out) )(\p{Lu}\p{Ll}+(?: (?:or |and )?\p{Lu}\p{Ll}+)*|(?<=(?:looking in|open to|switching to) )(?!(?:an?|the|\w+ing|\w+s$)\b)\p{Ll}+(?: (?!now|too)\p{Ll}+)?(?=$| now| too))/gu;
const NOT_AN_AREA = new RegExp(
  `^(?:${DATES}|\\w+day|cash|buyer|seller)$| (?:St|Ave|Rd)$`,
  'i',
);

/** These are filed in the note's own words. */
const PATTERN_BY_DETAIL_LABEL = {
  Phone: /\(?\b\d{3}\)?[ .-]\d{3}[ .-]\d{4}\b/,
  Email: /(?<!\S)[\w.+-]+@[\w.-]+\w/,
  Family: /\b(?:(?:\d|two|three|four) kids|(?:husband|wife) is|expecting a).*/i,
  Feedback: /\b(?:(?:did not|didn['’]t) like|loved|liked|hated|passed on) .+/i,
};

function createFact(
  key: FactKey,
  label: string,
  sourceText: string,
  fields: Partial<ExtractedFact> = {},
): ExtractedFact {
  const value = capitalizeText(sourceText);
  const defaults = { value, amountText: null, estimatedAmount: null };
  return { key, label, sourceText, operation: 'set', ...defaults, ...fields };
}

/** Whether `clause` says what the client seeks, or continues a list that does. */
export function isAboutSearch(clause: string, followsSearch: boolean): boolean {
  const isListItem = !/\b(?:the|is|was|has|had|at|\w{3,}ed)\b/i.test(clause);
  return SEARCH_CUE.test(clause) || (followsSearch && isListItem);
}

function findAmountTexts(clause: string): string[] {
  const unitlessText = findPhrase(
    UNITLESS_PRICE.exec(clause)?.[1].trim() ?? '',
    phrase =>
      AFTER_UNITLESS_PRICE.test(clause.split(phrase)[1]) &&
      parseAmount(phrase, AMOUNT_OPTIONS) !== null,
  );
  const texts = findAmountPhrases(clause, AMOUNT_OPTIONS).map(({ span }) =>
    clause.slice(span.start, span.end),
  );
  return texts.length === 0 && unitlessText ? [unitlessText] : texts;
}

/** An amount with no cue is left out, so that it shows as possibly missed. */
function extractAmounts(clause: string, isSearch: boolean): ExtractedFact[] {
  let rest = clause;
  return findAmountTexts(clause).flatMap(text => {
    const before = rest.slice(0, rest.indexOf(text));
    rest = rest.slice(before.length + text.length);
    const suffix = /^ (?:down|max|budget|range|to spend)/i.exec(rest) ?? '';
    const sourceText = before + text + suffix;
    const label =
      Object.entries(CUE_BY_AMOUNT_LABEL).find(([, cue]) =>
        cue.test(sourceText),
      )?.[0] ?? (isSearch && BEFORE_PRICE.test(before) ? 'Budget' : null);
    if (label === null) {
      return [];
    }
    const value = /from $/i.test(before) ? text.replace(/.* to /, '') : text;
    const key = label === 'Budget' ? 'budget' : 'other';
    const fact = createFact(key, label, sourceText, { value });
    if (/\b(?:by|went up|went down) $/i.test(before)) {
      const isDecrease = /down|lower|drop|cut/i.test(before);
      fact.operation = isDecrease ? 'decrease' : 'increase';
    }
    return { ...fact, amountText: value };
  });
}

function extractAreas(
  clause: string,
  name: string,
  noteText: string,
): ExtractedFact[] {
  return Array.from(clause.matchAll(AREA)).flatMap(match => {
    const [phrase, area] = match;
    // A capital that starts a sentence does not mark a proper noun.
    const isListItem =
      area === clause && new RegExp(`[,\n–-] ?${area}`).test(noteText);
    if (
      (phrase === area && !isListItem) ||
      NOT_AN_AREA.test(area) ||
      name.includes(area)
    ) {
      return [];
    }
    const before = clause.slice(0, match.index);
    if (/^(?:dropped|ruled out)/i.test(phrase) || NEGATION.test(before)) {
      return createFact('area', 'Area', area, { operation: 'remove_item' });
    }
    const operation = /\balso\b|open to| too$/i.test(clause) ? 'append' : 'set';
    return createFact('area', 'Area', area, { operation });
  });
}

function extractFeatures(clause: string): ExtractedFact[] {
  return Object.entries(PATTERN_BY_FEATURE_LABEL).flatMap(([label, source]) => {
    const pattern = `(?<!(?:his|their|\\bher) )\\b(?:${source})(?: or (?:an? )?(?:${source}))?\\b`;
    const match = new RegExp(pattern, 'i').exec(clause);
    if (!match) {
      return [];
    }
    const text = match[0].toLowerCase();
    const negation = NEGATION.exec(clause.slice(0, match.index))?.[0];
    let value = text === label.toLowerCase() ? `Wants a ${text}` : text;
    if (negation) {
      value = /need|care|mind/.test(negation) ? 'Not needed' : `No ${match[0]}`;
    }
    return createFact('preference', label, negation ? clause : text, {
      value: capitalizeText(value),
    });
  });
}

function extractWish(clause: string, name: string): ExtractedFact[] {
  const match = WISH.exec(clause.replace(name, '').trim());
  if (!match) {
    return [];
  }
  const negation = /\S*(?:n['’]t|\bnot|no longer) .*/i.exec(clause);
  const value = capitalizeText(negation?.[0] ?? match[1]);
  const fields = { value, operation: 'append' as const };
  return [createFact('preference', 'Wish list', clause, fields)];
}

function extractDetails(clause: string): ExtractedFact[] {
  return Object.entries(PATTERN_BY_DETAIL_LABEL).flatMap(([label, pattern]) =>
    (pattern.exec(clause) ?? []).map(value =>
      ['Family', 'Feedback'].includes(label)
        ? createFact('other', label, value, { operation: 'append' })
        : createFact('other', label, value, { value }),
    ),
  );
}

export function extractFacts(
  clause: string,
  name: string,
  isSearch: boolean,
  noteText: string,
): ExtractedFact[] {
  const timing = TIMING.exec(clause) ?? [];
  const facts = [
    ...extractAmounts(clause, isSearch),
    ...(isSearch ? extractAreas(clause, name, noteText) : []),
    ...timing.map(text => createFact('timing', 'Timing', text)),
    ...(isSearch ? extractFeatures(clause) : []),
    ...extractDetails(clause),
  ];
  return facts.length > 0 ? facts : extractWish(clause, name);
}
