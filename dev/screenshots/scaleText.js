/**
 * Runs in the page. Imitates the phone's text size setting, which
 * react-native-web ignores, within each text's `maxFontSizeMultiplier`.
 *
 * @param {number} textScale
 */
export function scaleText(textScale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
      fiber = fiber.return;
    }
    return textScale;
  }

  function scaleNewElements() {
    const selector = ':is([dir=auto], input):not([data-is-scaled])';
    for (const element of document.querySelectorAll(selector)) {
      const scale = Math.min(textScale, getMaxScale(element));
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.dataset.isScaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, {
    childList: true,
    subtree: true,
  });
}
