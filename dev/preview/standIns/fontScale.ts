import { Dimensions } from 'react-native';

import { textVariants } from '../../../src/theme';

const styleElement = document.head.appendChild(document.createElement('style'));
let fontScale = 1;

// react-native-web always reports a scale of 1. This listener runs before those of the components.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** Text has inline metrics. So have icons, which a phone does not scale. */
function createRules(): string[] {
  const createRule = (property: string, value: number) =>
    `[style*="${property}: ${value}px"]:not([style*="ionicons"]) { ${property}: ${value * fontScale}px !important }`;
  return [
    ...Object.values(textVariants).flatMap(({ fontSize, lineHeight }) => [
      createRule('font-size', fontSize),
      createRule('line-height', lineHeight),
    ]),
    `input, textarea, select { font-size: ${textVariants.body.fontSize * fontScale}px !important }`,
  ];
}

/** Imitates a phone's font size setting, except for `maxFontSizeMultiplier`. */
export function setFontScale(scale: number): void {
  if (scale === fontScale) return;
  fontScale = scale;
  styleElement.textContent = scale === 1 ? '' : createRules().join('\n');
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
