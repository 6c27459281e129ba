let guard: { here: string; onBack: () => void } | null = null;
let isUndoing = false;

// The window calls its listeners in the order they were added, so the entry loads this module
// before the router starts to listen.
addEventListener('popstate', (event) => {
  if (!isUndoing && (!guard || location.pathname === guard.here)) return;
  event.stopImmediatePropagation();
  isUndoing = !isUndoing;
  if (isUndoing) history.forward();
  else guard?.onBack();
});

const askFirst = (event: Event) => event.preventDefault();

/**
 * The router obeys a browser's Back button without asking the screen. This undoes a step away from
 * the path `here` and reports it, and has the browser ask before a reload. Returns the way to stop.
 */
export function catchBrowserBack(here: string, onBack: () => void): () => void {
  guard = { here, onBack };
  addEventListener('beforeunload', askFirst);
  return () => {
    guard = null;
    removeEventListener('beforeunload', askFirst);
  };
}
