import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  loadSubmissionPage,
  loadSubmissionsById,
} from '../../../Controllers/submissions/load';
import useLoader from '../../../Hooks/useLoader';
import { selectNotificationCount } from '../../../Redux/selectors';
import useSubmissionSearch from './useSubmissionSearch';

const PAGE_SIZE = 25;

// A string, so that the page reloads only when its own matches change.
const getMatchKey = (search, order, offset) => {
  const ids = order === 'oldest' ? [...search.ids].reverse() : search.ids;
  return ids.slice(offset, offset + PAGE_SIZE).join();
};

/**
 * Loads one page of submissions and keeps it fresh: from the server's list, or
 * from the matches of a search. A new `filter` or `order` shows the first page.
 */
const useSubmissionList = (filter, order) => {
  const dispatch = useDispatch();
  const search = useSubmissionSearch(filter);
  const [position, setPosition] = useState({});
  const pageIndex =
    position.filter === filter && position.order === order
      ? position.pageIndex
      : 0;
  const setPageIndex = index =>
    setPosition({ filter, order, pageIndex: index });
  const offset = pageIndex * PAGE_SIZE;
  const matchKey = search && getMatchKey(search, order, offset);

  const loadPage = useCallback(async () => {
    if (matchKey === null) {
      const page = { offset, limit: PAGE_SIZE, order };
      return dispatch(loadSubmissionPage(filter, page));
    }
    const ids = matchKey.split(',').filter(Boolean);
    return { submissions: await dispatch(loadSubmissionsById(ids)) };
  }, [dispatch, filter, order, offset, matchKey]);
  const { data, isLoading, error, reload } = useLoader(
    loadPage,
    useSelector(selectNotificationCount),
  );

  // The previous page stays until the next has arrived, which keeps the focus.
  const [previousPage, setPreviousPage] = useState(null);
  if (data && data !== previousPage) {
    setPreviousPage(data);
  }
  const shownPage = isLoading ? previousPage : data;

  // Reviewing or deleting can empty the last page.
  if (pageIndex > 0 && data?.submissions.length === 0 && !search) {
    setPageIndex(pageIndex - 1);
  }

  return {
    submissions: shownPage?.submissions ?? [],
    isLoading: isLoading || Boolean(search && !search.isFinished),
    error: search?.error ?? error,
    search,
    reload,
    retry: search?.error ? search.restart : reload,
    paging: {
      pageIndex,
      pageSize: PAGE_SIZE,
      totalCount: search ? search.ids.length : shownPage?.totalCount,
      onPageChange: setPageIndex,
    },
  };
};

export default useSubmissionList;
