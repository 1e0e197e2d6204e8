import type {
  ClientMatch,
  Fact,
  Proposal,
  Task,
  TextSpan,
} from '@curbnote/common';
import type { ExtractedMention } from '../ai/NoteExtractor';
import { buildFactChanges } from './facts/buildFactChanges';
import { buildTaskItems } from './tasks/buildTaskItems';
import type { MentionScope } from './text/sourceChecks';
import { findPhraseSpan, splitWords, type Word } from './text/textSearch';
import type { NoteContext } from './types';

type ProposalInput = Pick<Proposal, 'id' | 'modelVersion'> & {
  mention: ExtractedMention;
  /** The note's mentions of other clients. */
  otherMentions: ExtractedMention[];
  clientMatch: ClientMatch;
  note: NoteContext;
  /** The current facts of the matched client. */
  facts: Fact[];
  /** At least the open tasks of the matched client, by due time. */
  openTasks: Task[];
};

export type BuiltProposal = {
  proposal: Proposal;
  /** The parts of the note that the mention accounts for. */
  coveredSpans: TextSpan[];
};

/**
 * Returns the passage of each mention. Where the model quoted none, it runs
 * from the client's name to the next client's.
 */
function locatePassages(
  mentions: ExtractedMention[],
  words: Word[],
  textLength: number,
): (TextSpan | null)[] {
  const nameSpans = mentions.map(({ name }) => findPhraseSpan(words, name));
  return mentions.map(({ passage }, index) => {
    const nameSpan = nameSpans[index];
    const passageSpan = findPhraseSpan(words, passage);
    if (passageSpan || !nameSpan || mentions.length === 1) {
      return passageSpan;
    }
    const laterStarts = nameSpans.flatMap(span =>
      span && span.start > nameSpan.start ? span.start : [],
    );
    return { start: nameSpan.start, end: Math.min(textLength, ...laterStarts) };
  });
}

function createScope({
  note,
  mention,
  otherMentions,
}: ProposalInput): MentionScope {
  const words = splitWords(note.text);
  const [passageSpan, ...otherPassageSpans] = locatePassages(
    [mention, ...otherMentions],
    words,
    note.text.length,
  );
  const items = [...mention.facts, ...mention.tasks, ...mention.taskChanges];
  return {
    ...note,
    words,
    passageSpan,
    quotedSpans: items.flatMap(
      item =>
        findPhraseSpan(
          words,
          'amountText' in item ? item.amountText : item.dueText,
          findPhraseSpan(words, item.sourceText, passageSpan),
        ) ?? [],
    ),
    otherPassageSpans: otherPassageSpans.filter(span => span !== null),
  };
}

/** Turns what the model read into changes to a client's current records. */
export function buildProposal(input: ProposalInput): BuiltProposal {
  const { id, modelVersion, mention, clientMatch } = input;
  const scope = createScope(input);
  const factItems = buildFactChanges(mention.facts, input.facts, scope);
  const taskItems = buildTaskItems(
    mention,
    clientMatch,
    input.openTasks,
    scope,
  );
  return {
    proposal: {
      id,
      modelVersion,
      clientMatch,
      factChanges: factItems.factChanges,
      tasks: taskItems.tasks,
      taskChanges: taskItems.taskChanges,
    },
    coveredSpans: [...factItems.coveredSpans, ...taskItems.coveredSpans],
  };
}
