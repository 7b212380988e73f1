import type { Page } from '@playwright/test';

export interface PhoneOptions {
  safeAreaInsets: { top: number; bottom: number };
  /** The system text size, where 1 is the default. */
  fontScale: number;
}

/** Runs in the page. Multiplies the size of each text and input element as it is added. */
function scaleText(fontScale: number) {
  const selector = '[dir="auto"], input, textarea, span[style*="font-size"]';
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    const newElements = Array.from(document.querySelectorAll<HTMLElement>(selector))
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of newElements) {
      scaledElements.add(element);
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Gives the preview the status bar, home indicator and text size of a phone. */
export async function emulatePhone(page: Page, { safeAreaInsets, fontScale }: PhoneOptions) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  if (fontScale !== 1) await page.addInitScript(scaleText, fontScale);
}
