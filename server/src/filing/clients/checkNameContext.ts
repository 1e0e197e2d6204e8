import {
  type ClientNames,
  normalizeName,
  normalizeText,
  type TextSpan,
} from '@curbnote/common';
import type { ExtractedMention } from '../../ai/NoteExtractor';
import { isRetracted } from '../text/isSuperseded';
import { countSharedKeywords, getKeywords } from '../text/keywords';
import { getSentenceContext, getSpanContext } from '../text/textSearch';
import { isCommonWord } from './commonWords';

const PREVIOUS_WORD = /(?<!\p{L})(\p{L}+)\s+$/u;
const NEXT_WORD = /^(?:\s+|-)(?:(?:de|del|van|von) )?((?:O['’])?\p{L}+)/iu;
const CAPITALIZED_WORD = /^\p{Lu}(?:$|.*\p{Ll})/u;
const VERB_OR_ADVERB = /.{3}(?:ed|ing)$|.{4}ly$/i;
const SUBJECT_END =
  /^(?:['’]s|\s+(?:is|has|can|will|wants|needs|like[ds]|love[ds]|prefers|says|said|called|looking|buying|selling|budget))\b/i;
const HEADING_END = /^[,:]|^\s+\$?\d/;
const OBJECT_START =
  /\b(?:(?:call|text|email|show)(?:ed)?|meet|met|saw|with|to|for)\s+$/i;
const OBJECT_END =
  /^\s*(?:[,.]|$)|^\s+(?:about|at|on|to|the|\w*day|tomorrow)\b/i;
/** After these verbs a thing follows the name: "Send Amy Oakdale comps". */
const TRANSFER_TITLE = /^(?:send|email|text|forward|give|get|show)\b/i;

const ACQUAINTANCE =
  '(?:mom|mother|dad|father|parents|sister|brother|aunt|uncle|cousin|friend|co-?worker|colleague|neighbor|boss|ex)';
const ACQUAINTANCE_AFTER = new RegExp(
  `^(?:(?:'?s|')? ?(?:best )?(?:${ACQUAINTANCE}\\b|(?:son|daughter)\\b.*\\b(?:buy|sell))|referred\\b(?! by))`,
);
const ACQUAINTANCE_BEFORE = new RegExp(
  `\\b(?:${ACQUAINTANCE} of|referred by|referral from)$`,
);
const PROFESSION = '(?:lender|inspector|appraiser|agent|attorney|contractor)';
const PROFESSION_BEFORE = new RegExp(`\\b${PROFESSION}$`);
const PROFESSION_AFTER = new RegExp(`^[,(] ?(?:the )?${PROFESSION}[,)]`);
const STREET_SUFFIX = /^ (?:st|street|ave|avenue|rd|road|blvd|lane)\b/i;
const NEW_CLIENT =
  '(?:new|another|different) (?:buyer|seller|client|lead|renter|prospect)s?';
const NEW_CLIENT_BEFORE = new RegExp(
  `\\b(?:${NEW_CLIENT}(?: called| is)?|named|name is|another|different|other)[\\s,:–—-]*$`,
);
const NEW_CLIENT_AFTER = new RegExp(`^(?:[,(–—-]|is) ?(?:a )?${NEW_CLIENT}`);

export function isStreetName(text: string, { end }: TextSpan): boolean {
  return STREET_SUFFIX.test(text.slice(end));
}

/** Whether the model used `word` as a detail, and so not as part of `name`. */
function isDetail(
  word: string,
  name: string,
  { facts, tasks, taskChanges }: ExtractedMention,
): boolean {
  const longerName = normalizeText(`${name} ${word}`);
  const titles = [...tasks, ...taskChanges]
    .map(({ title }) => title)
    .filter(
      title =>
        TRANSFER_TITLE.test(title) ||
        !normalizeText(title).includes(longerName),
    );
  const details = facts.map(({ label, value }) => `${label} ${value}`);
  const keywords = getKeywords([...titles, ...details].join(' '));
  return countSharedKeywords(getKeywords(word), keywords) > 0;
}

/**
 * Without capitals, only the grammar shows that `word` continues a first name:
 * "amy park wants", "call amy park friday", "amy park: 700k".
 */
function isInSurnamePosition(
  word: string,
  beforeName: string,
  afterWord: string,
): boolean {
  // "Amy offers 700k" has a verb there.
  const isHeading =
    beforeName.trim() === '' &&
    !/s$/i.test(word) &&
    HEADING_END.test(afterWord);
  const isObject = OBJECT_START.test(beforeName) && OBJECT_END.test(afterWord);
  return (
    !VERB_OR_ADVERB.test(word) &&
    (isHeading || isObject || SUBJECT_END.test(afterWord))
  );
}

/** Returns the longer name at `span`, where it is not that of `client`. */
function findOtherFullName(
  text: string,
  span: TextSpan,
  client: ClientNames,
  mention: ExtractedMention,
): string | null {
  const name = text.slice(span.start, span.end);
  const { before, after } = getSentenceContext(text, span);
  const knownTokens = [client.name, ...client.aliases].flatMap(normalizeName);
  const isUnknownName = (word: string): boolean =>
    !isCommonWord(word) &&
    !normalizeName(word).every(token =>
      knownTokens.some(known => known === token || known[0] === token),
    ) &&
    !isDetail(word, name, mention);

  const nameTokens = normalizeName(name);
  const surname = normalizeName(client.name).slice(1).at(-1);
  // Any word can precede a first name ("Emailed Amy"), so only surnames count.
  const [prefix = '', previousWord = ''] = PREVIOUS_WORD.exec(before) ?? [];
  if (
    nameTokens[0] === surname &&
    !VERB_OR_ADVERB.test(previousWord) &&
    isUnknownName(previousWord)
  ) {
    return prefix + name;
  }

  const [suffix = '', nextWord = ''] = NEXT_WORD.exec(after) ?? [];
  const continuesName =
    nameTokens.at(-1) === surname
      ? /^-\p{Lu}/u.test(suffix)
      : CAPITALIZED_WORD.test(nextWord) ||
        isInSurnamePosition(nextWord, before, after.slice(suffix.length));
  return continuesName && isUnknownName(nextWord) ? name + suffix : null;
}

/** The result tests whether the text before or after a span matches its pattern. */
function createContextPredicate(
  text: string,
  beforePattern: RegExp,
  afterPattern: RegExp,
): (span: TextSpan) => boolean {
  return span => {
    const { before, after } = getSpanContext(text, span);
    return beforePattern.test(before) || afterPattern.test(after);
  };
}

/** Returns a reason to doubt that the name at `spans` means `client`. */
export function checkNameContext(
  text: string,
  spans: TextSpan[],
  client: ClientNames,
  mention: ExtractedMention,
): string | null {
  const otherFullName = spans
    .map(span => findOtherFullName(text, span, client, mention))
    .find(Boolean);
  if (otherFullName) {
    return `Your note says “${otherFullName}”`;
  }
  if (
    spans.some(
      createContextPredicate(text, NEW_CLIENT_BEFORE, NEW_CLIENT_AFTER),
    )
  ) {
    return 'This may be a new client';
  }
  if (
    spans.every(
      createContextPredicate(text, ACQUAINTANCE_BEFORE, ACQUAINTANCE_AFTER),
    )
  ) {
    return 'This may be about someone they know';
  }
  if (
    spans.every(
      createContextPredicate(text, PROFESSION_BEFORE, PROFESSION_AFTER),
    ) ||
    spans.every(span => isStreetName(text, span))
  ) {
    return 'This may not be your client';
  }
  return spans.every(span => isRetracted(text, span))
    ? 'Your note corrects this name'
    : null;
}
