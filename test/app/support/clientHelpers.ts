import { buildClient, buildFactDetail } from '../../fixtures/builders';
import { openTab, pressButton, renderApp } from './renderApp';

export async function openClient(name) {
  await openTab('Clients');
  await pressButton(new RegExp(`^${name}`));
}

/** Renders the app on the Client Detail of the first of `records.clients`. */
export async function renderClientDetail(records = {}) {
  const { clients = [buildClient()] } = records;
  const testSession = await renderApp({ ...records, clients });
  await openClient(clients[0].name);
  return testSession;
}

/** Backend records in which Amy Chen has one fact, a 1.4M budget by default. */
export function buildFactRecords(overrides = {}) {
  const fact = buildFactDetail(overrides);
  return {
    clients: [buildClient({ id: fact.clientId, facts: [fact] })],
    facts: [fact],
  };
}

/** Renders the app on the Fact Detail of the first of `records.facts`. */
export async function renderFactDetail(records = buildFactRecords()) {
  const testSession = await renderClientDetail(records);
  const [{ label, value }] = records.facts;
  await pressButton(`${label}: ${value}`);
  return testSession;
}
