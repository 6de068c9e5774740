// A browser reads `touch-action` when the finger lands, before anyone knows whether it will be held.
export function suspendTouchScroll(element: HTMLElement, isHeld: () => boolean): () => void {
  const onMove = (event: TouchEvent) => isHeld() && event.cancelable && event.preventDefault();
  element.addEventListener('touchmove', onMove, { passive: false });
  return () => element.removeEventListener('touchmove', onMove);
}
