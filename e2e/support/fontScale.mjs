/**
 * Enlarges text as a phone's font setting does, which react-native-web does not implement. Each
 * text element honors the `maxFontSizeMultiplier` and `allowFontScaling` props of its component.
 * Call it before `page.goto`, and pass the same `fontScale` to the dev entry.
 */
export function emulateFontScale(page, fontScale) {
  return page.addInitScript((scale) => {
    function getMaxScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      // The parent fibers up to the next DOM element belong to this element's Text component.
      for (let fiber = element[fiberKey].return; !fiber.stateNode; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return scale;
    }

    const scaledElements = new WeakSet();
    function scaleNewElements() {
      for (const element of document.querySelectorAll('#root [dir=auto]')) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const factor = Math.min(scale, getMaxScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }

    new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
