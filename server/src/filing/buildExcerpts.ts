import type { TextSpan } from '@curbnote/common';
import type { ExtractedMention } from '../ai/NoteExtractor';
import {
  containsSpan,
  findPhraseSpan,
  overlapsSpan,
  splitWords,
  type Word,
} from './text/textSearch';

/** What the agent confirmed under one client, or under none. */
type ExcerptSource = {
  hasClient: boolean;
  /** Elements of the note's `mentions`. */
  mentions: ExtractedMention[];
  itemSpans: TextSpan[];
};

const OMISSION = ' … ';

function listItemSpans(words: Word[], mention: ExtractedMention): TextSpan[] {
  const passageSpan = findPhraseSpan(words, mention.passage);
  return [...mention.facts, ...mention.tasks, ...mention.taskChanges].flatMap(
    item => findPhraseSpan(words, item.sourceText, passageSpan) ?? [],
  );
}

function listPassageSpans(
  words: Word[],
  { mentions }: ExcerptSource,
): TextSpan[] {
  return mentions.flatMap(
    ({ passage }) => findPhraseSpan(words, passage) ?? [],
  );
}

function isCovered(word: Word, spans: TextSpan[]): boolean {
  return spans.some(span => overlapsSpan(span, word));
}

/** Returns the runs of selected words, as `text` spells and punctuates them. */
function joinWords(
  text: string,
  words: Word[],
  isSelected: (word: Word) => boolean,
): string {
  const runs: TextSpan[] = [];
  let run: TextSpan | null = null;
  for (const word of words) {
    if (!isSelected(word)) {
      run = null;
    } else if (run) {
      run.end = word.end;
    } else {
      run = { start: word.start, end: word.end };
      runs.push(run);
    }
  }
  return runs.map(({ start, end }) => text.slice(start, end)).join(OMISSION);
}

function buildExcerpt(
  text: string,
  words: Word[],
  source: ExcerptSource,
  otherSources: ExcerptSource[],
): string {
  const passageSpans = listPassageSpans(words, source);
  // A passage that encloses this client's own is too wide to exclude anything.
  const otherSpans = otherSources.flatMap(other => [
    ...other.itemSpans,
    ...listPassageSpans(words, other).filter(
      span => !passageSpans.some(own => containsSpan(span, own)),
    ),
  ]);
  const isLocated = passageSpans.length + source.itemSpans.length > 0;
  return joinWords(
    text,
    words,
    word =>
      isCovered(word, source.itemSpans) ||
      (!isCovered(word, otherSpans) &&
        (!isLocated || isCovered(word, passageSpans))),
  );
}

/**
 * Returns the part of `text` that each of `sources` is about: all of it, unless
 * the note is about another client too, filed or left out.
 */
export function buildExcerpts(
  text: string,
  sources: ExcerptSource[],
  mentions: ExtractedMention[],
): string[] {
  const words = splitWords(text);
  const filedMentions = new Set(sources.flatMap(source => source.mentions));
  // Where the only mention is left out, the agent chose another client for it.
  const omittedSources = (mentions.length > 1 ? mentions : [])
    .filter(mention => !filedMentions.has(mention))
    .map(mention => ({
      hasClient: mention.name !== null,
      mentions: [mention],
      itemSpans: listItemSpans(words, mention),
    }));
  return sources.map(source => {
    const otherSources = [...sources, ...omittedSources].filter(
      other => other !== source && other.hasClient,
    );
    return otherSources.length === 0
      ? text
      : buildExcerpt(text, words, source, otherSources);
  });
}
