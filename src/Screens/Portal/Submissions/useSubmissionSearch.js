import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { searchSubmissions } from '../../../Controllers/export';

const INITIAL_SEARCH = {
  ids: [],
  unreadableIds: [],
  progress: null,
  isFinished: false,
  error: null,
};

/**
 * Searches all submissions that match the memoised `filter`. Returns null
 * without a search text; otherwise `ids` grows, newest first, as pages are read.
 */
const useSubmissionSearch = filter => {
  const dispatch = useDispatch();
  const { t, i18n } = useTranslation();
  const locale = i18n.language;
  const [search, setSearch] = useState(INITIAL_SEARCH);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!filter.searchText) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    let latestSearch = { ...INITIAL_SEARCH, filter };
    const updateSearch = changes => {
      if (!signal.aborted) {
        latestSearch = { ...latestSearch, ...changes };
        setSearch(latestSearch);
      }
    };
    const onProgress = progress => updateSearch({ progress });
    const addIds = ids => updateSearch({ ids: latestSearch.ids.concat(ids) });

    updateSearch({});
    dispatch(
      searchSubmissions({ filter, t, locale, signal, onProgress }, addIds),
    ).then(
      ({ unreadableIds }) => updateSearch({ unreadableIds, isFinished: true }),
      error => updateSearch({ error, isFinished: true }),
    );
    return () => controller.abort();
  }, [dispatch, filter, t, locale, attemptCount]);

  if (!filter.searchText) {
    return null;
  }
  return {
    ...(search.filter === filter ? search : INITIAL_SEARCH),
    restart: () => setAttemptCount(count => count + 1),
  };
};

export default useSubmissionSearch;
