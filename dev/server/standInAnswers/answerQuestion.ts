import {
  type AnswerReply,
  type AnswerRequest,
  type ClaimReply,
  type ClientEntry,
  type FactEntry,
  type NoteEntry,
  type TaskEntry,
} from '../../../server/src/ai/questions/QuestionAnswerer';
import {
  listStems,
  type ParsedQuestion,
  parseModelTime,
  parseQuestion,
} from './parseQuestion';

type Entry = FactEntry | TaskEntry | NoteEntry;

const NEGATION = /\b(?:no|not|never|without)\b|n['’]t\b/i;
const SENTENCE_END = /(?<!\b(?:Dr|Mrs?|Ms|St))[.!?]\s+/;

function describeEntry(entry: Entry): string {
  if ('label' in entry) {
    return entry.status === 'current'
      ? `${entry.label}: ${entry.value}`
      : `${entry.label} was ${entry.value}`;
  }
  if ('text' in entry) {
    return `You noted “${entry.text}”`;
  }
  const due = entry.due && parseModelTime(entry.due);
  return due
    ? `${entry.title}, due ${due.toFormat("ccc, LLL d 'at' h:mm a")}`
    : entry.title;
}

/** Returns the entries that hold the most `keywords`, or all without `keywords`. */
function selectBestEntries(entries: Entry[], keywords: string[]): Entry[] {
  if (keywords.length === 0) {
    return entries;
  }
  const scores = entries.map(entry => {
    const stems = listStems(describeEntry(entry));
    return keywords.filter(keyword => stems.includes(keyword)).length;
  });
  const bestScore = Math.max(1, ...scores);
  return entries.filter((_entry, index) => scores[index] === bestScore);
}

function selectEntries(
  client: ClientEntry,
  question: ParsedQuestion,
  keywords: string[],
): Entry[] {
  const openTasks = client.tasks.filter(task => task.status !== 'done');
  if (question.topic === 'tasks') {
    return selectBestEntries(openTasks, keywords);
  }
  const [bestNote] = selectBestEntries(client.notes, keywords);
  if (question.topic === 'notes' && bestNote) {
    return [bestNote];
  }
  const facts = client.facts.filter(
    fact => fact.status === 'current' || question.topic === 'history',
  );
  if (keywords.length === 0) {
    const briefing = [...facts, ...openTasks];
    return briefing.length > 0 ? briefing : client.notes.slice(0, 1);
  }
  const matchingFacts = selectBestEntries(facts, keywords);
  if (matchingFacts.length === 0) {
    // The server drops a quote that also has a replaced value.
    const sentences = client.notes.flatMap(note =>
      note.text.split(SENTENCE_END).map(text => ({ ...note, text })),
    );
    return selectBestEntries([...openTasks, ...sentences], keywords).slice(
      0,
      1,
    );
  }
  // "Who wants a pool?" does not ask for "No pool".
  return question.isCrossClient && !NEGATION.test(question.text)
    ? matchingFacts.filter(fact => !NEGATION.test(describeEntry(fact)))
    : matchingFacts;
}

export async function answerQuestion({
  question,
  clients,
}: AnswerRequest): Promise<AnswerReply> {
  const parsedQuestion = parseQuestion(question);
  if (parsedQuestion.topic === 'out_of_scope') {
    return { isOutOfScope: true, claims: [], excludedIds: [] };
  }
  const claims: ClaimReply[] = [];
  const excludedIds: string[] = [];
  for (const client of clients) {
    const nameStems = listStems([client.name, client.formerNames].join(' '));
    const keywords = listStems(parsedQuestion.keywords.join(' ')).filter(
      keyword => !nameStems.includes(keyword),
    );
    const entries = selectEntries(client, parsedQuestion, keywords);
    if (entries.length === 0) {
      excludedIds.push(client.id);
    }
    const unusedTasks = client.tasks.filter(task => !entries.includes(task));
    excludedIds.push(...unusedTasks.map(task => task.id));
    entries.forEach((entry, index) => {
      const prefix = client.name && index === 0 ? `${client.name} — ` : '';
      claims.push({
        recordIds: [entry.id],
        text: prefix + describeEntry(entry),
      });
    });
  }
  return {
    isOutOfScope: false,
    claims: parsedQuestion.hasSingleAnswer ? claims.slice(0, 1) : claims,
    excludedIds,
  };
}
