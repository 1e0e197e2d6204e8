import type {
  ClientMatch,
  Fact,
  Proposal,
  Task,
  TextSpan,
} from '@curbnote/common';
import type { ExtractedMention } from '../ai/NoteExtractor';
import { buildFactChanges } from './buildFactChanges';
import { buildTaskItems } from './buildTaskItems';
import type { MentionScope } from './sourceChecks';
import { findPhraseSpan, splitWords } from './textSearch';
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

function createScope({
  note,
  mention,
  otherMentions,
}: ProposalInput): MentionScope {
  const words = splitWords(note.text);
  return {
    ...note,
    words,
    passageSpan: findPhraseSpan(words, mention.passage),
    otherPassageSpans: otherMentions.flatMap(
      other => findPhraseSpan(words, other.passage) ?? [],
    ),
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
