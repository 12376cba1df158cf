import type { Unsubscribe } from '@regnal/core';

/** Handlers by the lower-case value of `KeyboardEvent.key`. */
type ShortcutHandlers = Record<string, () => void>;

const SPACE = ' ';

/** Listens to the browser's document, so only the web client may call it. */
export function subscribeToShortcuts(handlers: ShortcutHandlers): Unsubscribe {
  // Space activates a button reached by keyboard. After a click on Skip it must still pause.
  let isButtonFocusVisible = false;

  function handleFocusIn({ target }: FocusEvent) {
    isButtonFocusVisible = (target as Element).matches('button:focus-visible');
  }

  function handleKeyDown(event: KeyboardEvent) {
    const target = event.target as Element;
    const handler = handlers[event.key.toLowerCase()];
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
    const isForButton = event.key === SPACE && isButtonFocusVisible && target.matches('button');
    const isForSlider = event.key.startsWith('Arrow') && target.matches('[type=range]');
    const isForInput = target.matches('input:not([type=range]), textarea');
    const isDialogOpen = document.querySelector('[aria-modal=true]') !== null;
    if (!handler || hasModifier || isForButton || isForSlider || isForInput || isDialogOpen) return;

    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) handler();
  }

  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  document.addEventListener('focusin', handleFocusIn, options);
  document.addEventListener('keydown', handleKeyDown, options);
  return () => controller.abort();
}
