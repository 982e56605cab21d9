/**
 * Runs in the page, and does what a phone's text size setting does: it multiplies each text's size and
 * line height, up to that text's maxFontSizeMultiplier, and leaves icons and boxes as they are.
 */
export function enlargeText(fontScale) {
  const OUR_TEXT = '[style*="Sarabun"]';
  const rules = Array.from({ length: 50 }, (_, size) =>
    ['font-size', 'line-height'].map(
      measure =>
        `${OUR_TEXT}[style*="${measure}: ${size}px"] { ${measure}: calc(${size}px * var(--scale)) !important }`,
    ),
  );
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(rules.flat().join('\n'));
  document.adoptedStyleSheets = [sheet];

  // The browser build drops the prop, so it is read from React's tree.
  function limitOf(element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (limit) return limit;
    }
    return Infinity;
  }

  new MutationObserver(() => {
    for (const text of document.querySelectorAll(
      `${OUR_TEXT}:not([style*="--scale"])`,
    )) {
      text.style.setProperty('--scale', Math.min(fontScale, limitOf(text)));
    }
  }).observe(document, { childList: true, subtree: true });
}
