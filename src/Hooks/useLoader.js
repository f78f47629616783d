import { useCallback, useEffect, useRef, useState } from 'react';

const EMPTY_RESULT = {
  load: null,
  data: undefined,
  error: null,
  isSettled: false,
};

/**
 * Loads data and drops the results of superseded requests.
 * @param {() => Promise<any>} load Memoised; a new function clears `data`.
 * @param {any} [reloadKey] A change reloads and keeps `data` meanwhile, as `reload()` does.
 * @returns {{ data: any, isLoading: boolean, error: Error|null, reload: () => Promise<void>, setData: Function }}
 *   `isLoading` is true only while there is neither a result nor an error to show.
 */
const useLoader = (load, reloadKey) => {
  const [result, setResult] = useState(EMPTY_RESULT);
  const requestCountRef = useRef(0);
  const loadRef = useRef(load);

  const reload = useCallback(async () => {
    const currentLoad = loadRef.current;
    const requestNumber = ++requestCountRef.current;
    const updateResult = changes => {
      if (requestNumber === requestCountRef.current) {
        setResult(previous => ({
          ...(previous.load === currentLoad ? previous : EMPTY_RESULT),
          load: currentLoad,
          isSettled: true,
          ...changes,
        }));
      }
    };
    setResult(previous =>
      previous.error && previous.data === undefined ? EMPTY_RESULT : previous,
    );
    try {
      updateResult({ data: await currentLoad(), error: null });
    } catch (loadError) {
      updateResult({ error: loadError });
    }
  }, []);

  useEffect(() => {
    loadRef.current = load;
    reload();
  }, [load, reload, reloadKey]);

  const setData = useCallback(
    update =>
      setResult(previous => ({
        ...previous,
        data: typeof update === 'function' ? update(previous.data) : update,
      })),
    [],
  );

  const { data, error, isSettled } =
    result.load === load ? result : EMPTY_RESULT;
  return { data, error, isLoading: !isSettled, reload, setData };
};

export default useLoader;
