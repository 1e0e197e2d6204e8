import { normalizeName } from '@curbnote/common';
import type {
  ExtractedMention,
  ExtractionRequest,
  NoteExtractor,
} from '../../../server/src/ai/NoteExtractor';
import { extractFacts, isAboutSearch } from './extractFacts';
import { extractTask, extractTaskChange } from './extractTasks';
import { findClientName } from './findClientName';

/** Consecutive clauses about one client. */
type Passage = { name: string | null; clauses: string[] };

const PUNCTUATION =
  /(?<!\b(?:mrs?|ms|dr|st|est|re|[ap]\.m))(?:[.;!?]|:(?! [\d$])|(?<!day|\dth),(?! \w+day| tomorrow)|(?<=day|\dth),(?! \w+ \d))(?:\s|$)|\s[-–—]\s(?<!\d[km]? . (?=[\d$]))|[\n•*]/;
const CONJUNCTION =
  /\s(?:and|but|so|then)\s(?=(?:i|we|he|she|they|it|(?:\S+ )?(?:wants|needs|budget)|call|send|text|email|book|order|follow|remind)\b)|\s(?=i(?:['’]ll| told| said| promised| need)\b|remind me|referred (?!by)|(?<!(?:if|whether|what|when|that) )(?:s?he|they) (?:wants?|needs?)|(?<!(?:to|ll|d) )call (?:her|him|them))/;
const CLAUSE_BOUNDARY = new RegExp(
  `${PUNCTUATION.source}|${CONJUNCTION.source}`,
  'i',
);
const LIST_MARKER = /^\s*(?:-|\d+\))\s/;
const NEW_CLIENT = /\bnew (?:buyer|seller|client|lead|renter)/i;

function splitPassages(request: ExtractionRequest): Passage[] {
  const { text, clients, selectedClientName } = request;
  const knownTokens = new Set(
    clients.flatMap(client => normalizeName(client.name)),
  );
  const passages: Passage[] = [{ name: null, clauses: [] }];
  for (const part of text.split(CLAUSE_BOUNDARY)) {
    const clause = part.replace(LIST_MARKER, '').trim();
    const passage = passages[passages.length - 1];
    const isFirstMention = !passage.name && !selectedClientName;
    const name = findClientName(clause, knownTokens, isFirstMention);
    const currentTokens = normalizeName(passage.name ?? name ?? '');
    if (
      normalizeName(name ?? '').every(token => currentTokens.includes(token))
    ) {
      passage.name ??= name;
      passage.clauses.push(clause);
    } else {
      passages.push({ name, clauses: [clause] });
    }
  }
  return passages;
}

function quotePassage(text: string, { clauses }: Passage): string {
  const start = text.indexOf(clauses[0]);
  const end = clauses.reduce(
    (index, clause) => text.indexOf(clause, index) + clause.length,
    start,
  );
  return text.slice(start, end);
}

function extractMention(
  { name, clauses }: Passage,
  request: ExtractionRequest,
): ExtractedMention {
  const mention: ExtractedMention = {
    name,
    isNewClient: clauses.some(clause => NEW_CLIENT.test(clause)),
    passage: null,
    facts: [],
    tasks: [],
    taskChanges: [],
  };
  const clientName = name ?? request.selectedClientName ?? '';
  let isSearch = true;
  for (const clause of clauses) {
    isSearch = isAboutSearch(clause, isSearch);
    const taskChange = extractTaskChange(clause, request);
    const task = extractTask(clause, clientName, request);
    if (taskChange) {
      mention.taskChanges.push(taskChange);
    } else if (task) {
      mention.tasks.push(task);
    }
    if (!task && taskChange?.action !== 'move') {
      mention.facts.push(
        ...extractFacts(clause, clientName, isSearch, request.text),
      );
    }
  }
  return mention;
}

/** Reads notes by rules, so that development needs no model provider. */
export const standInNoteExtractor: NoteExtractor = {
  async extractNote({ text, ...fields }) {
    // The patterns expect single plain spaces.
    const request = { ...fields, text: text.replace(/[^\S\n]+/g, ' ') };
    const passages = splitPassages(request);
    const mentions = passages
      .map(passage => ({
        ...extractMention(passage, request),
        passage:
          passages.length > 1 ? quotePassage(request.text, passage) : null,
      }))
      .filter(
        ({ name, facts, tasks, taskChanges }) =>
          name || [...facts, ...tasks, ...taskChanges].length > 0,
      );
    return { mentions };
  },
};
