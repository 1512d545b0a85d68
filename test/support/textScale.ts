import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface FiberNode {
  memoizedProps: TextProps | null;
  return: FiberNode | null;
}

/**
 * Emulates the phone's text size setting on the text that is currently rendered. react-native-web
 * drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's fiber tree.
 */
export async function setTextScale(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const ANIMATION_ID = 'text-scale';

    function getMaxScale(element: Element): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      for (let fiber = entry?.[1] as FiberNode | null; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return maxScale;
      }
      return Infinity;
    }

    for (const animation of document.getAnimations()) {
      if (animation.id === ANIMATION_ID) animation.cancel();
    }
    if (scale === 1) return;

    // All sizes are read before any is changed, because nested text inherits them.
    const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span');
    const overrides = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, getMaxScale(element));
      const keyframe = {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${factor})`,
      };
      return { element, keyframe };
    });
    // An animation overrides styles without touching the attributes that React manages.
    for (const { element, keyframe } of overrides) {
      element.animate(keyframe, { id: ANIMATION_ID, fill: 'forwards' });
    }
  }, textScale);
}
