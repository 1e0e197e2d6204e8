import { screen } from '@testing-library/react-native';
import { buildNote } from '../../fixtures/builders';
import { pressButton, pressElement, renderApp } from './renderApp';

/** Capture's row shortens a long note, but shows at least this much of it. */
const ROW_TEXT_LENGTH = 40;

/** Renders the app with `note` stored, and opens the note from Capture. */
export async function openNote(note, { notes = [], ...records } = {}) {
  const testSession = await renderApp({ ...records, notes: [note, ...notes] });
  await pressElement(
    screen.getByText(note.text.slice(0, ROW_TEXT_LENGTH), { exact: false }),
  );
  return testSession;
}

export function openProposals(proposals, records) {
  return openNote(buildNote({ proposals }), records);
}

export function getConfirmButton() {
  return screen.getByRole('button', { name: /confirm all$/i });
}

export function pressConfirm() {
  return pressButton(/confirm all$/i);
}

/** Presses Confirm, and returns the proposals that the request holds. */
export async function confirmProposals(backend) {
  await pressConfirm();
  return backend.getRequests('POST /notes/:id/confirm').at(-1).body.proposals;
}

export function listHighlightedTexts() {
  return screen
    .queryAllByTestId('highlighted-span')
    .map(element => element.props.children);
}
