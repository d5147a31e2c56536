// Playwright serializes these functions into the page, so they cannot use outer variables.

/** Keeps `requestLog`: the requests that were sent since it was last read, and a pending count. */
export function recordRequests() {
  const log = (globalThis.requestLog = { requests: [], pendingCount: 0 });
  const { prototype } = globalThis.XMLHttpRequest;
  const { open } = prototype;
  prototype.open = function (method, url, ...rest) {
    log.requests.push({ method, path: new URL(url).pathname.replace(/^\/api/, '') });
    // A request that is cancelled before it is sent fires neither event.
    this.addEventListener('loadstart', () => (log.pendingCount += 1));
    this.addEventListener('loadend', () => (log.pendingCount -= 1));
    open.call(this, method, url, ...rest);
  };
}

/** Resolves after the next layout. `requestAnimationFrame` never fires while the clock is paused. */
export function waitForLayout() {
  return new Promise(resolve => {
    const observer = new globalThis.ResizeObserver(() => resolve(observer.disconnect()));
    observer.observe(globalThis.document.body);
  });
}

/** Returns the enabled, unselected controls whose centers a finger can reach. */
export function listControls() {
  const { document } = globalThis;
  const roles = ['button', 'tab', 'radio', 'switch', 'checkbox'].map(role => `[role=${role}]`);
  const elements = document.querySelectorAll(
    `:is(${roles})[aria-label]:not([aria-disabled=true], [aria-selected=true], [role=radio][aria-checked=true])`,
  );
  return [...elements].flatMap(element => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    const isReachable = element.contains(document.elementFromPoint(x, y));
    return isReachable ? { label: element.ariaLabel, x, y } : [];
  });
}

/** Returns the text of the element at the point, then that of each of its ancestors. */
export function readAncestorTexts({ x, y }) {
  const texts = [];
  let element = globalThis.document.elementFromPoint(x, y);
  for (; element; element = element.parentElement) {
    texts.push(`${element.ariaLabel ?? ''} ${element.textContent}`);
  }
  return texts;
}

/**
 * Taps the point and returns the effects. It runs within one task, so that no response, socket
 * event or timer can be mistaken for an effect of the tap.
 */
export async function tapPoint({ x, y }) {
  const MICROTASK_COUNT = 200;
  const { document, MouseEvent, requestLog } = globalThis;
  const drainMicrotasks = async () => {
    for (let count = 0; count < MICROTASK_COUNT; count++) {
      await Promise.resolve();
    }
  };
  const readScreen = () =>
    document.body.textContent +
    [...document.querySelectorAll('[role]')].map(({ ariaLabel, ariaChecked, ariaSelected }) => [
      ariaLabel,
      ariaChecked,
      ariaSelected,
    ]);

  const earlierRequests = requestLog.requests.splice(0);
  const screenBefore = readScreen();
  const element = document.elementFromPoint(x, y);
  const label = element.closest('[aria-label]')?.ariaLabel;
  element.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX: x, clientY: y }));
  await drainMicrotasks();
  return {
    label,
    hasChangedScreen: readScreen() !== screenBefore,
    requests: requestLog.requests.splice(0),
    earlierRequests,
  };
}

/** Scrolls the innermost scrollable ancestor of the point to `fraction` of its range. */
export function scrollAtPoint({ x, y, fraction }) {
  const { document, getComputedStyle } = globalThis;
  for (let element = document.elementFromPoint(x, y); element; element = element.parentElement) {
    const range = element.scrollHeight - element.clientHeight;
    if (range > 0 && getComputedStyle(element).overflowY === 'auto') {
      element.scrollTop = range * fraction;
      return;
    }
  }
}
