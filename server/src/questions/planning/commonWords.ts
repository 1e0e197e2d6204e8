import { listSingularForms } from '../../filing/clients/clientNameIndex';
import { INITIAL_OR_NUMBER } from '../../filing/clients/findMentionedClients';

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

const CALENDAR_WORDS = createWordSet(`
  january february march april may june july august september october november december
  jan feb mar apr jun jul aug sep sept oct nov dec
  monday tuesday wednesday thursday friday saturday sunday
`);

/** First names and surnames that a question can also use as ordinary words. */
const COMMON_WORDS = createWordSet(`
  spring summer autumn fall winter sun day week dawn eve noon soon early
  an are be can do go has he her his how in is it me my no on or so to was we who will you
  bill buy call chase check close drew grant hope hunt like love mark max min move need
  pay read rent see sell show sue want
  area budget client done due list note offer open plan task
  best big fair good high large little long low most new old rich short small young
  black brown gray green grey rose white
  art chance faith grace guy joy son child baby friend cook
  bank cash deal price house home hall key lot pool room yard wall stone brick wood
  bay beach brook church creek field forest garden grove hill lake park ridge river
  court lane place street way east north south west
`);

/** `token` must be normalized. */
export function isCalendarWord(token: string): boolean {
  return CALENDAR_WORDS.has(token);
}

/** `token` must be normalized. */
export function isCommonWord(token: string): boolean {
  return (
    INITIAL_OR_NUMBER.test(token) ||
    listSingularForms(token).some(form => COMMON_WORDS.has(form))
  );
}
