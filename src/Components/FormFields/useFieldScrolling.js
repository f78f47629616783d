import { useCallback, useRef } from 'react';

const SCROLL_MARGIN = 12;

/**
 * Scrolls to a field by id. `contentRef` goes on the view around the fields,
 * and each FieldView registers itself in `fieldNodes`.
 */
const useFieldScrolling = () => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const fieldNodes = useRef(new Map()).current;

  const scrollToField = useCallback(
    fieldId =>
      fieldNodes.get(fieldId)?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(y - SCROLL_MARGIN, 0),
        }),
      ),
    [fieldNodes],
  );

  return { scrollViewRef, contentRef, fieldNodes, scrollToField };
};

export default useFieldScrolling;
