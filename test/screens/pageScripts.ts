// Playwright serializes these functions into the page. They cannot use outer variables, nor
// declare named inner functions, for which tsx emits a helper that the page lacks.

/** Emulates the system font scale, which react-native-web ignores, on the mounted text. */
export function setFontScale(fontScale) {
  const { document, getComputedStyle } = globalThis;
  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) {
    return;
  }
  const elements = document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea');

  // The scale limits are React props that never reach the DOM. They are read from the root's
  // current tree, because the fiber on a DOM node can hold the previous render's props.
  let root = elements[0][Object.keys(elements[0]).find(key => key.startsWith('__reactFiber'))];
  while (root.return) {
    root = root.return;
  }
  const maxScalesByElement = new Map();
  const stack = [{ fiber: root.stateNode.current }];
  while (stack.length > 0) {
    const { fiber, parentMaxScale } = stack.pop();
    const props = fiber.memoizedProps;
    // A phone shrinks `adjustsFontSizeToFit` text to its box, so it is checked unscaled.
    const isUnscaled = props?.allowFontScaling === false || props?.adjustsFontSizeToFit;
    const maxScale = isUnscaled ? 1 : (props?.maxFontSizeMultiplier ?? parentMaxScale);
    maxScalesByElement.set(fiber.stateNode, maxScale);
    for (let child = fiber.child; child; child = child.sibling) {
      stack.push({ fiber: child, parentMaxScale: maxScale });
    }
  }

  const rules = [...elements].map((element, index) => {
    const factor = Math.min(fontScale, maxScalesByElement.get(element) ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`;
  });
  elements.forEach((element, index) => (element.dataset.textIndex = index));
  const attributes = { id: 'font-scale', textContent: rules.join('') };
  document.head.append(Object.assign(document.createElement('style'), attributes));
}

/** Resolves when the main thread is idle, so that no transition is still rendering a screen's body. */
export function waitForIdle() {
  const TIMEOUT_MS = 2000;
  return new Promise(resolve =>
    globalThis.requestIdleCallback(() => resolve(), { timeout: TIMEOUT_MS }),
  );
}

/** Resolves when images are loaded and two consecutive layout samples are equal. */
export async function waitForStableLayout() {
  const { document, requestAnimationFrame } = globalThis;
  const SAMPLE_INTERVAL_MS = 50;
  const MAX_SAMPLE_COUNT = 200;
  let previousSample;
  for (let sampleCount = 0; sampleCount < MAX_SAMPLE_COUNT; sampleCount++) {
    await new Promise(resolve => setTimeout(requestAnimationFrame, SAMPLE_INTERVAL_MS, resolve));
    const positions = [...document.querySelectorAll('[dir=auto], img')]
      .map(element => element.getBoundingClientRect())
      .map(({ x, y }) => [Math.round(x), Math.round(y)]);
    const opacities = [...document.querySelectorAll('[style*=opacity]')].map(
      element => element.style.opacity,
    );
    const sample = JSON.stringify([positions, opacities]);
    const isLoading = [...document.images].some(
      image => !image.complete && image.loading !== 'lazy',
    );
    if (sample === previousSample && !isLoading) {
      return;
    }
    previousSample = sample;
  }
}

/** Returns the visible elements of the topmost modal or, with none open, of the screen. */
export function getVisibleElements() {
  const { document, innerHeight } = globalThis;
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const inactiveScreens = [...root.querySelectorAll('[aria-hidden=true]')].filter(
    element => element.offsetHeight === innerHeight,
  );
  return [...root.querySelectorAll('*')].filter(
    element =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('.leaflet-container, svg') &&
      !inactiveScreens.some(screen => screen.contains(element)),
  );
}

/** Reports the controls among `elements` that lack a role, a label or a 44 dp target. */
export function findControlViolations(elements) {
  const { getComputedStyle } = globalThis;
  const MIN_TARGET_DP = 44;
  const controlSelector = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link']
    .map(role => `[role=${role}]`)
    .concat('input', 'textarea')
    .join();
  const violations = [];
  // An element may have unmounted since it was collected.
  for (const element of elements.filter(candidate => candidate.checkVisibility())) {
    const label = element.ariaLabel ?? element.textContent;
    const { offsetWidth: width, offsetHeight: height } = element;
    if (!element.matches(controlSelector)) {
      if (element.tabIndex >= 0 && getComputedStyle(element).cursor === 'pointer') {
        violations.push(`control "${label}" has no role`);
      }
    } else if (!label.trim()) {
      violations.push(`control has no label: ${element.outerHTML.slice(0, 120)}`);
    } else if (Math.min(width, height) < MIN_TARGET_DP) {
      violations.push(`control "${label}" is ${width}×${height} dp, below ${MIN_TARGET_DP}`);
    }
  }
  return violations;
}

/** Reports a string that is a direct child of a View. Browsers render it, and React Native does not. */
export function findUnwrappedTextViolations(elements) {
  const views = elements.filter(
    element => element.matches('[class*=css-]') && !element.closest('[dir=auto]'),
  );
  return views
    .flatMap(view => [...view.childNodes])
    .filter(node => node.nodeType === node.TEXT_NODE)
    .map(node => `text "${node.data}" is outside a Text component`);
}

/** Measures each text among `elements`: truncation, overflow of an ancestor and split words. */
export function measureTexts(elements) {
  const { document, getComputedStyle, NodeFilter } = globalThis;
  // Words and amounts, except inside a URL or an e-mail address, which may wrap anywhere.
  const WORD_PATTERN = /(?<![/@]\S*)[\p{L}\d$]+([.,:]\d+)*/gu;
  const range = document.createRange();
  return elements
    .filter(element => element.matches('[dir=auto]:not(input, textarea)'))
    .map(element => {
      const bounds = element.getBoundingClientRect();
      let overflowDp = 0;
      const ancestors = [];
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        ancestors.push(parent);
      }
      const isScrollableX = ancestors.some(parent => getComputedStyle(parent).overflowX === 'auto');
      let isScrollableY = false;
      for (const parent of ancestors) {
        const { overflowY, position, transform } = getComputedStyle(parent);
        const { left, right, top, bottom, width } = parent.getBoundingClientRect();
        isScrollableY ||= overflowY === 'auto';
        if (width > 0 && !isScrollableX) {
          overflowDp = Math.max(overflowDp, left - bounds.left, bounds.right - right);
        }
        if (width > 0 && !isScrollableY) {
          overflowDp = Math.max(overflowDp, top - bounds.top, bounds.bottom - bottom);
        }
        // Positioned and translated boxes leave their parents on purpose.
        if (position === 'absolute' || position === 'fixed' || transform !== 'none') {
          break;
        }
      }

      const splitWords = [];
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const node = walker.currentNode;
        for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
          if (lineTops.size > 1) {
            splitWords.push(word);
          }
        }
      }

      const isTruncated =
        getComputedStyle(element).overflowX !== 'visible' &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight * 1.2);
      return { text: element.textContent, overflowDp, splitWords, isTruncated };
    });
}

/** Discards every later timeout of exactly `delayMs`, such as the one that hides a toast. */
export function discardTimeouts(delayMs) {
  const originalSetTimeout = globalThis.setTimeout;
  globalThis.setTimeout = (callback, timeoutMs, ...args) =>
    timeoutMs === delayMs ? 0 : originalSetTimeout(callback, timeoutMs, ...args);
}
