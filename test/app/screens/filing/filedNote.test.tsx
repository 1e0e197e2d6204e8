import { screen } from '@testing-library/react-native';
import {
  buildClient,
  buildFactChange,
  buildFactDetail,
  buildNote,
  buildTask,
} from '../../../fixtures/builders';
import { buildFiling, findSpan } from '../../../fixtures/filingBuilders';
import {
  getConfirmButton,
  listHighlightedTexts,
  openNote,
  pressConfirm,
} from '../../support/filingHelpers';
import { pressButton, setOnline } from '../../support/renderApp';

const BUDGET_PHRASE = 'budget went up to 1.4 million';
const TASK_PHRASE = 'call her Friday at 10';

const proposedNote = buildNote();
const { id: noteId, text } = proposedNote;
const budget = buildFactDetail();
const amyChen = buildClient({ id: budget.clientId, facts: [budget] });
const task = buildTask({
  clientId: amyChen.id,
  sourceNoteId: noteId,
  sourceSpan: findSpan(text, TASK_PHRASE),
});
const budgetChange = buildFactChange({
  factId: budget.id,
  previousValue: '1.2M',
  sourceSpan: findSpan(text, BUDGET_PHRASE),
});
const filedNote = buildNote({
  id: noteId,
  status: 'filed',
  filings: [
    buildFiling(amyChen, { factChanges: [budgetChange], tasks: [task] }),
  ],
});
const records = { clients: [amyChen], tasks: [task], facts: [budget] };

describe('after Confirm', () => {
  beforeEach(async () => {
    const { backend } = await openNote(proposedNote, records);
    backend.records.notes = [filedNote];
    await pressConfirm();
  });

  test('the screen shows what was saved, and under which client', () => {
    expect(screen.getByLabelText('Filed under Amy Chen')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Budget, from 1.2M to 1.4M'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Task, Call Amy/)).toBeOnTheScreen();
  });

  test('a saved fact opens Fact Detail', async () => {
    await pressButton(/^Budget/);

    expect(screen.getByRole('heading', { name: 'Budget' })).toBeOnTheScreen();
  });

  test('a saved task opens Task Detail', async () => {
    await pressButton(/^Task, Call Amy/);

    expect(screen.getByDisplayValue('Call Amy')).toBeOnTheScreen();
  });

  test('Undo filing shows the proposal again', async () => {
    await pressButton('Undo filing');
    await pressButton('Undo');

    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('the Note screen', () => {
  test('highlights every filed span', async () => {
    await openNote(filedNote, records);

    expect(listHighlightedTexts()).toEqual([BUDGET_PHRASE, TASK_PHRASE]);
  });

  test('highlights only the span of the source link that opened it', async () => {
    await openNote(filedNote, records);
    await pressButton(/^Task, Call Amy/);

    await pressButton(/source note/i);

    expect(listHighlightedTexts()).toEqual([TASK_PHRASE]);
  });

  test('shows the current value of a fact that changed since', async () => {
    const client = { ...amyChen, facts: [{ ...budget, value: '1.5M' }] };

    await openNote(filedNote, { clients: [client] });

    expect(screen.getByText('Now 1.5M')).toBeOnTheScreen();
  });

  test('shows a note that was filed without a client', async () => {
    await openNote({ ...filedNote, filings: [buildFiling(null)] });

    expect(screen.getByText('Filed without a client')).toBeOnTheScreen();
  });

  test('says that a discarded note filed nothing', async () => {
    await openNote(buildNote({ status: 'discarded' }));

    expect(screen.getByText(/^This note was discarded/)).toBeOnTheScreen();
  });

  test('says when the note no longer exists', async () => {
    const { backend, device } = await openNote(filedNote, records);
    await setOnline(device, false);
    backend.records.notes = [];

    await setOnline(device, true);

    expect(screen.getByText('This note is gone')).toBeOnTheScreen();
  });

  test('Undo filing opens Filing Result', async () => {
    await openNote(filedNote, records);

    await pressButton('Undo filing');
    await pressButton('Undo');

    expect(
      screen.getByRole('heading', { name: 'Filing result' }),
    ).toBeOnTheScreen();
  });

  test('Undo filing sends nothing when it is cancelled', async () => {
    const { backend } = await openNote(filedNote, records);

    await pressButton('Undo filing');
    await pressButton('Cancel');

    expect(backend.getRequests('POST /notes/:id/revert')).toEqual([]);
  });

  test('Undo filing needs a connection', async () => {
    const { device } = await openNote(filedNote, records);
    await setOnline(device, false);

    await pressButton('Undo filing');
    await pressButton('Undo');

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  });
});

describe('a source link to the end of a long note', () => {
  const longText = `Open house recap. ${'Lots of visitors. '.repeat(100)}${text}`;
  const linkedTask = { ...task, sourceSpan: findSpan(longText, TASK_PHRASE) };

  beforeEach(async () => {
    const filings = [buildFiling(amyChen, { tasks: [linkedTask] })];
    await openNote(
      { ...filedNote, text: longText, filings },
      { ...records, tasks: [linkedTask] },
    );
    await pressButton(/^Task, Call Amy/);
    await pressButton(/source note/i);
  });

  test('hides the text that would push the highlight out of view', () => {
    expect(screen.queryByText(/^Open house recap/)).toBeNull();
    expect(listHighlightedTexts()).toEqual([TASK_PHRASE]);
  });

  test('expands to the whole note with the same highlight', async () => {
    await pressButton('Show the whole note');

    expect(screen.getByText(longText)).toBeOnTheScreen();
    expect(listHighlightedTexts()).toEqual([TASK_PHRASE]);
  });
});
