import { act, renderHook } from '@testing-library/react-native';
import useLoader from './useLoader';

/** Returns a load function whose calls the test settles through `requests`. */
const createManualLoad = () => {
  const requests = [];
  const load = () =>
    new Promise((resolve, reject) => requests.push({ resolve, reject }));
  return { load, requests };
};

const renderLoader = initialProps =>
  renderHook(({ load, reloadKey }) => useLoader(load, reloadKey), {
    initialProps,
  });

describe('useLoader', () => {
  test('drops the late result of a superseded request', async () => {
    const { load, requests } = createManualLoad();
    const { result, rerender } = renderLoader({ load, reloadKey: 1 });
    rerender({ load, reloadKey: 2 });
    await act(async () => requests[1].resolve('new'));
    await act(async () => requests[0].resolve('old'));

    expect(result.current.data).toBe('new');
  });

  test('keeps its data while a reload is pending and after it fails', async () => {
    const { load, requests } = createManualLoad();
    const error = new Error('offline');
    const { result, rerender } = renderLoader({ load, reloadKey: 1 });
    await act(async () => requests[0].resolve('first'));

    rerender({ load, reloadKey: 2 });
    expect(result.current).toMatchObject({ data: 'first', isLoading: false });
    await act(async () => requests[1].reject(error));
    expect(result.current).toMatchObject({ data: 'first', error });
  });

  test('never shows the data of another load function', async () => {
    const { load, requests } = createManualLoad();
    const { result, rerender } = renderLoader({ load });
    await act(async () => requests[0].resolve('first'));
    rerender({ load: createManualLoad().load });

    expect(result.current).toMatchObject({ data: undefined, isLoading: true });
  });

  test('is loading again while it retries a failed first load', async () => {
    const { load, requests } = createManualLoad();
    const { result } = renderLoader({ load });
    await act(async () => requests[0].reject(new Error('offline')));
    act(() => {
      result.current.reload();
    });

    expect(result.current).toMatchObject({ error: null, isLoading: true });
  });
});
