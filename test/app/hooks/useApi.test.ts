import { act } from '@testing-library/react-native';
import { useCallback } from 'react';
import { useApi } from '../../../src/hooks/useApi';
import { usePagedApi } from '../../../src/hooks/usePagedApi';
import { buildFactDetail, buildNote } from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';
import { renderScreenHook } from '../support/renderScreenHook';

const fact = buildFactDetail();
const otherFact = buildFactDetail({ value: '900K' });
const notes = Array.from({ length: 5 }, () => buildNote({ status: 'filed' }));
let app;

beforeEach(async () => {
  app = await launchHeadlessApp({ facts: [fact, otherFact], notes });
});

function useFact(factId) {
  return useApi(useCallback(api => api.getFact(factId), [factId]));
}

const fetchNotePage = (api, cursor) => api.listNotes({ limit: 2, cursor });

describe('useApi', () => {
  const renderFact = () => renderScreenHook(app, useFact, fact.id);

  test('is loading until the data arrives', async () => {
    app.backend.delayMs = 1000;
    const { result } = await renderFact();
    expect(result.current).toMatchObject({ isLoading: true, data: undefined });

    await act(() => advanceTime(1000));

    expect(result.current).toMatchObject({ isLoading: false, data: fact });
  });

  test('reloads when its screen regains focus', async () => {
    const { result, refocusScreen } = await renderFact();
    app.backend.records.facts = [{ ...fact, value: '1.5M' }];

    await refocusScreen();

    expect(result.current.data.value).toBe('1.5M');
  });

  test('reloads when the connection returns', async () => {
    await app.setOnline(false);
    const { result } = await renderFact();
    expect(result.current.errorMessage).toMatch('Needs connection');

    await act(() => app.setOnline(true));

    expect(result.current).toMatchObject({ data: fact, errorMessage: null });
  });

  test.each([
    ['unavailable', { data: fact, isNotFound: false }],
    ['not_found', { data: undefined, isNotFound: true }],
  ])('handles a reload that fails with %s', async (code, expected) => {
    const { result } = await renderFact();
    app.backend.failOnce('GET /facts/:id', code, 'Failed.');

    await act(() => result.current.reloadData());

    expect(result.current).toMatchObject({
      ...expected,
      errorMessage: 'Failed.',
    });
  });

  test('shows no data of the previous request while the next one loads', async () => {
    const { result, rerender } = await renderFact();
    app.backend.deferResponseOnce('GET /facts/:id');

    rerender(otherFact.id);

    expect(result.current).toMatchObject({ data: undefined, isLoading: true });
  });

  test('ignores a late response to the previous request', async () => {
    const releaseResponse = app.backend.deferResponseOnce('GET /facts/:id');
    const { result, rerender } = await renderFact();
    rerender(otherFact.id);
    await act(() => advanceTime());

    releaseResponse();
    await act(() => advanceTime());

    expect(result.current.data).toEqual(otherFact);
  });

  test('ignores a response that setData has overtaken', async () => {
    app.backend.delayMs = 1000;
    const { result } = await renderFact();

    act(() => result.current.setData(otherFact));
    await act(() => advanceTime(1000));

    expect(result.current.data).toEqual(otherFact);
  });
});

describe('usePagedApi', () => {
  const renderTimeline = () =>
    renderScreenHook(app, usePagedApi, fetchNotePage);

  test('appends pages until the end of the list', async () => {
    const { result } = await renderTimeline();

    await act(() => result.current.loadNextPage());
    await act(() => result.current.loadNextPage());

    expect(result.current).toMatchObject({ items: notes, hasMore: false });
  });

  test('appends a page once when it is requested twice', async () => {
    const { result } = await renderTimeline();

    await act(() =>
      Promise.all([
        result.current.loadNextPage(),
        result.current.loadNextPage(),
      ]),
    );

    expect(result.current.items).toEqual(notes.slice(0, 4));
  });

  test('reloads as many items as it was showing', async () => {
    const { result, refocusScreen } = await renderTimeline();
    await act(() => result.current.loadNextPage());
    app.backend.records.notes.shift();

    await refocusScreen();

    expect(result.current.items).toEqual(notes.slice(1));
  });

  test('keeps its items when the next page fails', async () => {
    const { result } = await renderTimeline();
    app.backend.isReachable = false;

    await act(() => result.current.loadNextPage());

    expect(result.current).toMatchObject({
      items: notes.slice(0, 2),
      errorMessage: 'No network',
      isLoadingMore: false,
    });
  });
});
