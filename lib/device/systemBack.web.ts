const handlers: (() => void)[] = [];

// As on Android, only the newest handler runs. Text inputs stop the event on its way up, so it is caught going down.
window.addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.at(-1)?.(), { capture: true });

export function onSystemBack(handle: () => void): () => void {
  handlers.push(handle);
  return () => void handlers.splice(handlers.indexOf(handle), 1);
}
