import { useEffect, useEffectEvent } from 'react';

function isShortcutEvent(event: KeyboardEvent): boolean {
  const { repeat, ctrlKey, metaKey, altKey, target } = event;
  const isTyping = target instanceof Element && target.matches('input, textarea, select');
  return !(repeat || ctrlKey || metaKey || altKey || isTyping);
}

/**
 * Handlers are keyed by `KeyboardEvent.code`, the physical key, so any keyboard layout works.
 * While a dialog is open, only the `dialog` scope receives keys.
 */
export function useShortcuts(
  handlerByCode: Record<string, (() => void) | undefined>,
  scope: 'page' | 'dialog' = 'page',
): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlerByCode[event.code];
    const activeScope = document.querySelector('[role="dialog"]') ? 'dialog' : 'page';
    if (!handler || scope !== activeScope || !isShortcutEvent(event)) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
