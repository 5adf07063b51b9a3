export const hasKeys = true;

const isForSomethingElse = ({ target, defaultPrevented }) =>
  defaultPrevented ||
  target.matches('input, textarea, select') ||
  document.querySelector('[aria-modal="true"]');

/** Calls `listener(key, isRepeat)` for plain keys, in lower case, that no field, row or dialog takes. */
export function onKey(listener) {
  function pressed(event) {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (!isForSomethingElse(event)) listener(event.key.toLowerCase(), event.repeat);
  }
  document.addEventListener('keydown', pressed);
  return () => document.removeEventListener('keydown', pressed);
}

export const dropFocus = () => document.activeElement?.blur();
