import { AMY_NOTE, buildNoteBody } from '../../support/noteHelpers';
import { dropConnectionOnWrite } from '../support/dropConnectionOnWrite';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let sendNote;

beforeEach(async () => {
  const user = await context.createUser();
  const body = buildNoteBody(context);
  sendNote = () => user.post('/notes', body);
  context.languageModel.extractNote.mockResolvedValue(AMY_NOTE);
});

function renameTable(name, newName) {
  return context.database.$client.query(
    `ALTER TABLE ${name} RENAME TO ${newName}`,
  );
}

test('a note whose proposals could not be stored is extracted again at once', async () => {
  const failedResponse = await dropConnectionOnWrite(
    context,
    { tableName: 'notes', condition: "NEW.status = 'proposed'" },
    sendNote,
  );

  const retryResponse = await sendNote();

  expect(failedResponse.status).toBe(503);
  expect(retryResponse.body.status).toBe('proposed');
});

test('a note whose clients could not be read is extracted again at once', async () => {
  await renameTable('clients', 'unreadable_clients');
  const failedResponse = await sendNote();
  await renameTable('unreadable_clients', 'clients');

  const retryResponse = await sendNote();

  expect(failedResponse.status).toBe(500);
  expect(retryResponse.body.status).toBe('proposed');
});
