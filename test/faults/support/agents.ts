import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { generateEmail, TEST_PASSWORD } from '../../server/support/authHelpers';
import { acceptProposal } from '../../support/noteHelpers';
import { buildRecordingForm } from '../../support/recordingHelpers';
import { buildNoteText } from './providerReplies';

const RETRY_DELAY_MS = 1000;
const TRANSIENT_OUTCOMES = [
  'pending',
  'provider_error',
  'provider_timeout',
  'unavailable',
];

/** The requests that an agent sends for each note, in order. */
const REQUEST_BUILDERS = {
  upload: ({ recordingId }) => ({
    url: '/recordings',
    body: buildRecordingForm({ id: recordingId }),
  }),
  submit: noteBody => ({ url: '/notes', body: noteBody }),
  confirm: ({ id }, proposedNote) => ({
    url: `/notes/${id}/confirm`,
    body: { proposals: proposedNote.proposals.map(acceptProposal) },
  }),
  ask: () => ({ url: '/questions', body: { text: "What's Amy's budget?" } }),
};
export const STEPS = Object.keys(REQUEST_BUILDERS);

function buildVoiceNoteBody(noteIndex) {
  return {
    id: randomUUID(),
    recordingId: randomUUID(),
    text: buildNoteText(`${500 + noteIndex}k`),
    inputMode: 'voice',
    capturedAt: new Date().toISOString(),
    timezone: TEST_TIME_ZONE,
  };
}

/** `outcome` is "ok", "pending" (202), "disconnected" or the error's code. */
async function sendRequest(agent, { method = 'POST', url, body }) {
  const { instances, timeoutSignal } = agent.cluster;
  const isForm = body instanceof FormData;
  try {
    const response = await fetch(instances[agent.instanceIndex].url + url, {
      method,
      headers: {
        authorization: `Bearer ${agent.token}`,
        ...(isForm ? {} : { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
      signal: AbortSignal.any([timeoutSignal]),
    });
    const result = await response.json();
    const successOutcome = response.status === 202 ? 'pending' : 'ok';
    return { outcome: response.ok ? successOutcome : result.code, result };
  } catch {
    timeoutSignal.throwIfAborted();
    return { outcome: 'disconnected' };
  }
}

/** Signs up an agent whose requests go to the instance at `instanceIndex`. */
export async function createAgent(cluster, instanceIndex) {
  const agent = { cluster, instanceIndex, stepCount: 0, noteBodies: [] };
  const { result } = await sendRequest(agent, {
    url: '/auth/signup',
    body: {
      email: generateEmail(),
      password: TEST_PASSWORD,
      timezone: TEST_TIME_ZONE,
    },
  });
  agent.token = result.token;
  await sendRequest(agent, {
    method: 'PATCH',
    url: '/account',
    body: { aiNoticeAcknowledged: true },
  });
  return agent;
}

/**
 * Sends the agent's next request once. After a lost connection the agent moves
 * to the other instance, as it would behind a load balancer.
 */
export async function attemptNextStep(agent) {
  const { cluster, instanceIndex, noteBodies, stepCount } = agent;
  const step = STEPS[stepCount % STEPS.length];
  const noteIndex = Math.floor(stepCount / STEPS.length);
  noteBodies[noteIndex] ??= buildVoiceNoteBody(noteIndex);

  const { outcome, result } = await sendRequest(
    agent,
    REQUEST_BUILDERS[step](noteBodies[noteIndex], agent.previousResult),
  );
  if (outcome === 'ok') {
    agent.stepCount += 1;
    agent.previousResult = result;
  } else if (outcome === 'disconnected') {
    agent.instanceIndex = (instanceIndex + 1) % cluster.instances.length;
  } else if (!TRANSIENT_OUTCOMES.includes(outcome)) {
    throw new Error(`The ${step} request failed with ${outcome}`);
  }
  return { step, instanceIndex, outcome };
}

/** Retries with the same ids, as the app does, until `stepCount` steps are done. */
export async function advanceAgent(agent, stepCount) {
  while (agent.stepCount < stepCount) {
    const { outcome } = await attemptNextStep(agent);
    if (outcome !== 'ok') {
      await sleep(RETRY_DELAY_MS);
    }
  }
}

export function finishStartedNotes(agent) {
  return advanceAgent(agent, agent.noteBodies.length * STEPS.length);
}
