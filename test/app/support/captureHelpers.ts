import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from './renderApp';

export async function submitNote(text) {
  await typeText('Note', text);
  await pressButton('Send note');
}

/** The row of Capture or Needs review whose title starts with `title`. */
export function getNoteRow(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title}`) });
}

export function listSentNotes(backend) {
  return backend.getRequests('POST /notes').map(request => request.body);
}

export function queryFilingResult() {
  return screen.queryByRole('heading', { name: 'Filing result' });
}
