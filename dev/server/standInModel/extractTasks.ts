import type {
  ExtractedTask,
  ExtractedTaskChange,
} from '../../../server/src/ai/NoteExtractor';
import {
  resolveDueTime,
  type DueTimeContext,
} from '../../../server/src/filing/dueTime/resolveDueTime';
import { capitalizeText, findPhrase } from './phrases';

const ACTIONS =
  'call|text|e-?mail|send|follow[ -]up|f/u|check|meet|show|schedule|book|order|pick up|drop off|get|owe|ask|pull|run|prep|prepare|write|submit|confirm|renew|bring|set up|reach out|touch base';
const EVENTS =
  'showing|tour|touring|meeting|coffee|lunch|appt|appointment|inspection|appraisal|closing|walk-?through|open house|photos|to see|due';
export const TASK_WORDS = `${ACTIONS}|${EVENTS}`;

const PROMISE =
  /\b(?:remind me to|reminder to|forget to|(?:i|we)(?:['’]ll|['’]d| will| would| should| need to| have to)|promised(?: \w+)? to|(?=promised)|i have an? )\s*|^(?:need to|have to|gotta|will) (?=call|send|get|text|email|follow|check|book|order)/i;
const ACTION = new RegExp(
  `^(?:${ACTIONS})\\b(?<!call(?= w/| with| from))`,
  'i',
);
const EVENT = new RegExp(`\\b(?:${EVENTS}|call with)\\b`, 'i');
const PAST_EVENT =
  /\b(?:had|was|went|did|yesterday|last|after|from|met|today$)\b/i;
/** Keeps a bare "3" or "week" from being read as a due time. */
const DUE_START =
  /^(?:(?:at|@|by|in|on|for|before|this|next|end|first|between|the|day|a) |to[dmn]|tm|mon|tue|wed|thu|fri|sat|sun|eo[dwm]|asap|\d+(?:[/:]| ?[ap]m)|[a-z]{3,9}\.? \d)/i;
const DUE_EVENT = /\b(?:after|once|when|as soon as) .+/i;

const VERB_BY_PAST_TENSE: Record<string, string> = {
  sent: 'Send',
  called: 'Call',
  texted: 'Text',
  emailed: 'Email',
  booked: 'Book',
  ordered: 'Order',
};
const COMPLETED = new RegExp(
  `^(?:(?:i|just|already) )*(${Object.keys(VERB_BY_PAST_TENSE).join('|')}) (.+)`,
  'i',
);
const DONE = /\b(?:is done|finished)(?: the|$)/i;
const MOVED =
  /\b(?:(?:is |got |was )?(?:moved|pushed|rescheduled)|^move|^push)\b(.*?) (?:to|for) (.+)/i;
const CANCELLED =
  /\b(?:is off$|called off|(?:is |got |was )?cancell?ed|^cancel)\b/i;

function findDueText(text: string, context: DueTimeContext): string | null {
  return findPhrase(
    text,
    phrase =>
      DUE_START.test(phrase) && Boolean(resolveDueTime(phrase, context)?.dueAt),
  );
}

function createTask(
  sourceText: string,
  title: string,
  dueText: string | null = null,
): ExtractedTask {
  return {
    sourceText,
    title: capitalizeText(title),
    dueText,
    estimatedDue: null,
  };
}

export function extractTask(
  clause: string,
  name: string | null,
  context: DueTimeContext,
): ExtractedTask | null {
  const promise = PROMISE.exec(clause);
  const isPromise = promise !== null || ACTION.test(clause);
  if (!isPromise && (!EVENT.test(clause) || PAST_EVENT.test(clause))) {
    return null;
  }
  const action = promise
    ? clause.slice(promise.index + promise[0].length)
    : clause;
  const dueText = findDueText(action, context) ?? DUE_EVENT.exec(action)?.[0];
  const title = action
    .replace(dueText ?? '', '')
    .replace(/^promised/i, 'Send')
    .replace(/\b(?:her|him|them)\b/i, pronoun => name ?? pronoun);
  return isPromise || dueText ? createTask(clause, title, dueText) : null;
}

/** The server finds the open task by the returned title. */
export function extractTaskChange(
  clause: string,
  context: DueTimeContext,
): ExtractedTaskChange | null {
  const createChange = (
    action: ExtractedTaskChange['action'],
    title: string,
    dueText?: string,
  ): ExtractedTaskChange => ({
    ...createTask(clause, title, dueText),
    action,
    taskId: null,
  });

  const dueText = findDueText(
    MOVED.exec(clause)?.[2].replace(/^/, 'at ') ?? '',
    context,
  );
  if (dueText) {
    return createChange(
      'move',
      clause.replace(MOVED, '$1'),
      dueText.replace(/^at /, ''),
    );
  }
  if (CANCELLED.test(clause)) {
    return createChange('cancel', clause.replace(CANCELLED, ''));
  }
  const [, verb, object] = COMPLETED.exec(clause) ?? [];
  if (verb) {
    return createChange(
      'complete',
      `${VERB_BY_PAST_TENSE[verb.toLowerCase()]} ${object}`,
    );
  }
  return DONE.test(clause)
    ? createChange('complete', clause.replace(DONE, ''))
    : null;
}
