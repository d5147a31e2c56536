// These functions run inside the page, so each stands alone and declares no named function.

/** Scales text as a phone's setting does, which react-native-web ignores. */
export function scaleText(scale) {
  const { document, getComputedStyle } = globalThis;
  document.getElementById('text-scale')?.remove();
  if (scale === 1) {
    return;
  }
  const texts = document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea');
  const rules = [...texts].map((text, index) => {
    // The limits are props that never reach the DOM.
    let fiber = text[Object.keys(text).find(key => key.startsWith('__reactFiber'))];
    let limit;
    for (; fiber && !limit; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      limit = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
    }
    const factor = Math.min(scale, limit ?? scale);
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.dataset.text = index;
    return `[data-text="${index}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`;
  });
  const sheet = { id: 'text-scale', textContent: rules.join('') };
  document.head.append(Object.assign(document.createElement('style'), sheet));
}

/** Resolves once the pictures are in and nothing has moved for a moment. */
export async function settle() {
  const { document, requestAnimationFrame } = globalThis;
  let before;
  for (let turn = 0; turn < 40; turn++) {
    await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), 100));
    const now = [...document.querySelectorAll('[dir=auto], img')]
      .map(element => element.getBoundingClientRect())
      .map(({ x, y }) => [Math.round(x), Math.round(y)])
      .join();
    const isFading = [...document.querySelectorAll('[style*=opacity]')].map(
      element => element.style.opacity,
    );
    const isLoading = [...document.images].some(
      image => !image.complete && image.loading !== 'lazy',
    );
    if (now + isFading === before && !isLoading) {
      return;
    }
    before = now + isFading;
  }
}

/** What is wrong with the layout of the screen or, when one is up, of the topmost modal. */
export function layoutFaults(copyKeys) {
  const { document, getComputedStyle, innerWidth, NodeFilter } = globalThis;
  const TOUCH = 44;
  const LONGEST_WORD = 14;
  const faults = [];
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = new Set(
    [...front.querySelectorAll('*')].filter(
      element =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.closest('.leaflet-container'),
    ),
  );

  const controls = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link']
    .map(role => `[role=${role}]`)
    .concat('button', 'input', 'textarea');
  for (const control of [...front.querySelectorAll(controls)].filter(each => shown.has(each))) {
    const label = control.ariaLabel ?? control.textContent;
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!label.trim()) {
      faults.push(`no label: ${control.outerHTML.slice(0, 120)}`);
    }
    if (Math.min(width, height) < TOUCH) {
      faults.push(`"${label}" is only ${width}×${height}`);
    }
  }

  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const said = [...shown].flatMap(element => [element.ariaLabel, element.placeholder]);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!shown.has(node.parentElement)) {
      continue;
    }
    said.push(node.data);
    const text = node.parentElement.closest('[dir=auto]') ?? node.parentElement;
    const { left, right } = text.getBoundingClientRect();
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === 'auto' && overflowY === 'hidden') {
        break;
      }
      const edges = box.getBoundingClientRect();
      const overflow = Math.max(edges.left - left, right - Math.min(edges.right, innerWidth));
      if (edges.width > 0 && overflow > 2) {
        faults.push(`"${node.data}" overflows sideways by ${Math.round(overflow)}`);
        break;
      }
      if (getComputedStyle(box).position === 'absolute' && left >= 0 && right <= innerWidth) {
        break;
      }
    }
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d$]+([.,:]\d+)*/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1 && word.length <= LONGEST_WORD) {
        faults.push(`"${word}" is broken across lines`);
      }
    }
  }

  const RAW =
    /\{\{|\bundefined\b|\bnull\b|\bNaN\b|\[object |\b[a-z]+_[a-z_]+\b|[\da-f]{8}-[\da-f]{4}-/;
  for (const words of said.filter(Boolean)) {
    if (RAW.test(words) || words.split(/[\s,:]+/).some(word => copyKeys.includes(word))) {
      faults.push(`raw text: "${words}"`);
    }
  }
  return [...new Set(faults)];
}
