import { useEffect } from 'react';

const CONTROL_SELECTOR = ':is(a, button, [role="button"])[aria-label]';
// Icons are private-use characters, which match neither class.
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const isTextTruncated = element =>
  getComputedStyle(element).textOverflow === 'ellipsis' &&
  (element.scrollWidth > element.clientWidth ||
    element.scrollHeight > element.clientHeight + 1);

const updateTitle = ({ target }) => {
  const control = target.closest(CONTROL_SELECTOR);
  if (control && !LETTER_OR_DIGIT.test(control.textContent)) {
    control.title = control.getAttribute('aria-label');
  } else if (isTextTruncated(target)) {
    target.title = target.textContent;
  } else {
    target.removeAttribute('title');
  }
};

/**
 * Gives truncated text and icon-only controls the browser's tooltip.
 * react-native-web does not forward a `title` prop.
 */
const useHoverTitles = () => {
  useEffect(() => {
    document.addEventListener('mouseover', updateTitle);
    return () => document.removeEventListener('mouseover', updateTitle);
  }, []);
};

export default useHoverTitles;
