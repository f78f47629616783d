import useDebouncedValue from '../../Hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 100;

/**
 * Returns the search text that a FlashList shows, so that typing does not wait for the list.
 * `useDeferredValue` cannot do this: FlashList changes its layout state while it
 * renders, and throws after React has discarded an interrupted render.
 */
const useListQuery = query => useDebouncedValue(query, SEARCH_DELAY_MS);

export default useListQuery;
