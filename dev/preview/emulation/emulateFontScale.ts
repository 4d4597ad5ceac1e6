import { Dimensions } from 'react-native';

import { getNativeProps } from './getNativeProps';

/** react-native-web sets `dir` on every `Text` and `TextInput`, and renders nested text as `span`. */
const TEXT_SELECTOR = '#root :is([dir="auto"], [dir="auto"] span):not([data-font-scale])';

/** Applies a system text size as iOS does: linearly, to font sizes and line heights only. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}

function scaleNewText(fontScale: number): void {
  // All styles are read before any is written, so that nested text is not scaled twice.
  const texts = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR), (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });

  for (const { element, fontSize, lineHeight } of texts) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = getNativeProps(element);
    const multiplier = allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
      : 1;
    element.dataset.fontScale = String(multiplier);
    element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
    if (lineHeight !== 'normal') {
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  }
}
