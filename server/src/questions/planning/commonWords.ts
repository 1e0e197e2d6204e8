import { listSingularForms } from '../../filing/clientNameIndex';

/** First names and surnames that a question can also use as ordinary words. */
const COMMON_WORDS = new Set(
  `
  jan january mar march april may june july august spring summer autumn fall winter
  monday friday sunday sun day week dawn eve noon soon early
  an are be can do go has he her his how in is it me my no on or so to was we who will you
  bill call chase check close drew grant hope hunt love mark max min need pay read rent
  see sell show sue want
  best big fair good high large little long low new old rich short small young
  black brown gray green grey rose white
  art chance faith grace guy joy son child baby friend cook
  bank cash deal price house home hall key lot pool room yard wall stone brick wood
  bay beach brook church creek field forest garden grove hill lake park ridge river
  court lane place street way east north south west
  `
    .trim()
    .split(/\s+/),
);

/** `token` must be normalized. A number or an initial counts as common. */
export function isCommonWord(token: string): boolean {
  return (
    /^(?:[a-z]|\d+)$/.test(token) ||
    listSingularForms(token).some(form => COMMON_WORDS.has(form))
  );
}
