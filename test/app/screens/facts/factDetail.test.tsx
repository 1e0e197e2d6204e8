import { screen } from '@testing-library/react-native';
import {
  buildFactVersion,
  buildNote,
  getInstantAfter,
} from '../../../fixtures/builders';
import {
  buildFactRecords,
  renderClientDetail,
  renderFactDetail,
} from '../../support/clientHelpers';
import { pressButton, setOnline, typeText } from '../../support/renderApp';

describe('source and history', () => {
  const note = buildNote({
    status: 'filed',
    text: 'Amy can go to 1.2 million',
  });
  const noteVersion = buildFactVersion({
    value: '1.2M',
    sourceNoteId: note.id,
    sourceExcerpt: '1.2 million',
    sourceSpan: { start: 14, end: 25 },
    statedAt: getInstantAfter(-14 * 24 * 60),
  });
  const editedVersion = buildFactVersion({ changedBy: 'user' });

  function renderVersions(versions, currentVersion = versions[0]) {
    const { id: currentVersionId, value } = currentVersion;
    return renderFactDetail({
      ...buildFactRecords({ versions, currentVersionId, value }),
      notes: [note],
    });
  }

  test('the current value shows its excerpt and the date of its note', async () => {
    await renderVersions([noteVersion]);

    expect(
      screen.getByRole('button', { name: /1.2 million/ }),
    ).toHaveTextContent(/By the assistant.*Dec 29, 2026/);
  });

  test('every version shows who changed it', async () => {
    await renderVersions([editedVersion, noteVersion]);

    const [newerRow, olderRow] = screen.getAllByTestId('fact-version');
    expect(newerRow).toHaveTextContent(/1.4M.*Current.*By you/);
    expect(olderRow).toHaveTextContent(/1.2M.*By the assistant/);
  });

  test('a reverted version is marked, and an older one is current', async () => {
    const revertedVersion = { ...noteVersion, revertedAt: getInstantAfter(0) };

    await renderVersions([revertedVersion, editedVersion], editedVersion);

    const [newerRow, olderRow] = screen.getAllByTestId('fact-version');
    expect(newerRow).toHaveTextContent(/Filing undone/);
    expect(olderRow).toHaveTextContent(/Current/);
  });

  test('an earlier version opens its note with its span highlighted', async () => {
    await renderVersions([editedVersion, noteVersion]);

    await pressButton(/1.2 million/);

    expect(screen.getByTestId('highlighted-span')).toHaveTextContent(
      '1.2 million',
    );
  });

  test('offline, the value shows without them', async () => {
    const { device } = await renderClientDetail(buildFactRecords());
    await setOnline(device, false);

    await pressButton('Budget: 1.4M');

    expect(screen.getByTestId('current-value')).toHaveTextContent('1.4M');
    expect(
      screen.getByText(/history when you’re back online/),
    ).toBeOnTheScreen();
  });
});

describe('edit', () => {
  async function editValue(value) {
    await pressButton('Edit');
    await typeText('Value', value);
  }

  test('a saved value becomes the current one', async () => {
    await renderFactDetail();
    await editValue('1.5M');

    await pressButton('Save');

    expect(screen.getByTestId('current-value')).toHaveTextContent('1.5M');
  });

  test('an unchanged value adds no version', async () => {
    const { backend } = await renderFactDetail();
    await editValue('1.4M ');

    await pressButton('Save');

    expect(screen.getByTestId('current-value')).toHaveTextContent('1.4M');
    expect(backend.getRequests('PATCH /facts/:id')).toEqual([]);
  });

  test('saving needs a connection, and keeps the typed value', async () => {
    const { device } = await renderFactDetail();
    await editValue('1.5M');
    await setOnline(device, false);

    await pressButton('Save');

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('1.5M');
  });

  test('going back with an unsaved value asks first', async () => {
    await renderFactDetail();
    await editValue('1.5M');

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  test('asks for confirmation first', async () => {
    const { backend } = await renderFactDetail();

    await pressButton('Delete detail');

    expect(screen.getByText('Delete “Budget”?')).toBeOnTheScreen();
    expect(backend.getRequests('DELETE /facts/:id')).toEqual([]);
  });

  test('confirming returns to Client Detail, without the fact', async () => {
    const { backend } = await renderFactDetail();
    backend.deferResponseOnce('GET /clients/:id');
    await pressButton('Delete detail');

    await pressButton('Delete');

    expect(
      screen.getByRole('button', { name: 'Add budget' }),
    ).toBeOnTheScreen();
  });

  test('a fact that was deleted on another phone is reported as gone', async () => {
    const { backend } = await renderClientDetail(buildFactRecords());
    backend.records.facts.pop();

    await pressButton('Budget: 1.4M');

    expect(screen.getByText('This detail is gone')).toBeOnTheScreen();
  });
});
