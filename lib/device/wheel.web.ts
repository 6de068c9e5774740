import type { WheelListener } from './wheel';

const PIXELS_A_LEVEL = 200;
// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const PINCH_PIXELS_A_LEVEL = 60;

export function takeOverWheel(element: HTMLElement, listener: WheelListener): () => void {
  function onWheel(event: WheelEvent) {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const levels = -event.deltaY / (event.ctrlKey ? PINCH_PIXELS_A_LEVEL : PIXELS_A_LEVEL);
    listener(levels, event.clientX - left, event.clientY - top);
  }
  // With `hidden`, the browser would still scroll to a child that takes focus at the edge.
  element.style.overflow = 'clip';
  element.addEventListener('wheel', onWheel, { passive: false });
  return () => element.removeEventListener('wheel', onWheel);
}
