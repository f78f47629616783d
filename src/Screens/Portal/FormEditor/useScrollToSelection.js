import { useEffect, useRef } from 'react';

/**
 * Returns a ref whose element is scrolled into view for each new `selectionRequest`.
 * @param {object | null} selectionRequest null while another item is selected.
 */
const useScrollToSelection = selectionRequest => {
  const elementRef = useRef(null);

  useEffect(() => {
    if (selectionRequest) {
      elementRef.current.scrollIntoView({ block: 'nearest' });
    }
  }, [selectionRequest]);

  return elementRef;
};

export default useScrollToSelection;
