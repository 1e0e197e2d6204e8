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
  'call|text|e-?mail|send|follow[ -]up|f/u|check|meet|show|schedule|book|order|pick up|drop off|get|owe|ask|pull|run|prep|prepare|write|submit|confirm|renew|bring|set up|reach out|touch base|give|find|look up|print|draft|update|introduce|remind|tell|put up|see|visit|take';
const EVENTS =
  'showing|tour|touring|meeting|coffee|lunch|appt|appointment|inspection|appraisal|closing|walk-?through|open house|photos|to see|due';
export const TASK_WORDS = `${ACTIONS}|${EVENTS}`;

const PROMISE =
  /\b(?:remind me to|reminder to|forget to|(?:i|we)(?:['’]ll|['’]d| will| would| should| need to| have to)|promised(?: \w+)? to|(?=promised)|i have an? )(?! (?:be|not|say|see|think|guess|like|love|know)\b)\s*|^(?:need to|have to|gotta|must|should) (?=call|send|get|text|email|follow|check|book|order|schedule|pull)/i;
const ACTION = new RegExp(
  `^(?:i |also |please )?(?:${ACTIONS})\\b(?<!call(?= w/| with))(?! (?:is|was|went|from|only|\\S+@))`,
  'i',
);
const EVENT = new RegExp(`\\b(?:${EVENTS}|call with)\\b`, 'i');
const PAST_EVENT =
  /\b(?:had|was|went|did|yesterday|last|after|from|met|came|saw|no|today$)\b/i;
/** Keeps a bare "3" or "week" from being read as a due time. */
const DUE_START =
  /^(?:(?:at|@|by|in(?! next| this| to| on| in| \w+day)|on|for|before|this|next|end|first|between|the|day|a) |to[dmn]|tm|mon|tue|wed|thu|fri|sat|sun|eo[dwm]|asap|\d+(?:[/:]| ?[ap]m)|[a-z]{3,9}\.? \d)/i;
const LINKING_WORDS =
  /(?:,| (?:is|are|set|scheduled|for|at|on|(?<!check )in|by|about|re|the|a|to|and))+$/i;
const HOUSE_NUMBER = /\b\d+(?= \w+ (?:st|street|ave|rd|dr|ln|ct|way|blvd)\b)/gi;
const CLIENT_PRONOUN =
  /\b(?:him|her(?= (?:the|an?|some|about|re|to|back|if)\b| *$))\b/i;
const DUE_EVENT = /\b(?:after|once|when|as soon as) .+/i;

const COMPLETED =
  /^(?:(?:i|just|already) )*(?=(?:sent|called|texted|emailed|booked|ordered) )|\b(?:is done|finished)(?: the|$)/i;
const MOVED =
  /\b(?:(?:is |got |was )?(?:moved|pushed|rescheduled)|^move|^push)\b(.*?) (?:to|for) (.+)/i;
const CANCELLED =
  /\b(?:is off$|called off|(?:is |got |was )?cancell?ed|^cancel)\b/i;

function findDueText(text: string, context: DueTimeContext): string | null {
  return findPhrase(
    text.replace(HOUSE_NUMBER, '#'),
    phrase =>
      DUE_START.test(phrase) &&
      !LINKING_WORDS.test(phrase) &&
      Boolean(resolveDueTime(phrase, context)?.dueAt),
  );
}

function createTask(
  sourceText: string,
  action: string,
  dueText: string | null = null,
): ExtractedTask {
  const title = capitalizeText(action);
  return { sourceText, title, dueText, estimatedDue: null };
}

export function extractTask(
  clause: string,
  name: string,
  context: DueTimeContext,
): ExtractedTask | null {
  const dueText = findDueText(clause, context) ?? DUE_EVENT.exec(clause)?.[0];
  const text = clause.replace(dueText ?? '', '').trim();
  const promise = PROMISE.exec(text);
  const isEvent = dueText && EVENT.test(text) && !PAST_EVENT.test(clause);
  if (!promise && !isEvent && !ACTION.test(text)) {
    return null;
  }
  const title = text
    .slice(promise ? promise.index + promise[0].length : 0)
    .replace(LINKING_WORDS, '')
    .replace(/^promised/i, 'Send')
    .replace(CLIENT_PRONOUN, pronoun => capitalizeText(name) || pronoun);
  return createTask(clause, title, dueText);
}

/** The server finds the open task by the returned title. */
export function extractTaskChange(
  clause: string,
  context: DueTimeContext,
): ExtractedTaskChange | null {
  const newTime = MOVED.exec(clause)?.[2];
  const dueText = newTime && findDueText(`at ${newTime}`, context);
  if (dueText) {
    const task = createTask(clause, clause.replace(MOVED, '$1'));
    task.dueText = dueText.replace(/^at /, '');
    return { ...task, action: 'move', taskId: null };
  }
  const pattern = [CANCELLED, COMPLETED].find(cue => cue.test(clause));
  if (!pattern) {
    return null;
  }
  const task = createTask(clause, clause.replace(pattern, ''));
  const action = pattern === CANCELLED ? 'cancel' : 'complete';
  return { ...task, action, taskId: null };
}
