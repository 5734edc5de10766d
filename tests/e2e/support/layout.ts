import { expect, type Page } from '@playwright/test';

/** Runs in the page. Names each text in front that is cut off, broken or lying over another, and each small target. */
function findFaults(): string[] {
  const THUMB = 44;
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const around = (element: Element): Element[] =>
    element.parentElement ? [element, ...around(element.parentElement)] : [];
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const faults: string[] = [];
  const lines: { text: string; box: DOMRect; owner: Element; scroller?: Element }[] = [];

  for (const owner of [...front.querySelectorAll('.text')].filter(shown)) {
    const text = owner.textContent.slice(0, 30);
    if (owner.matches('.one-line') && owner.scrollWidth > owner.clientWidth) {
      faults.push(`Shortened: ${text}`);
      continue;
    }
    const boxes = [...owner.childNodes]
      .filter((node) => node instanceof Text)
      .flatMap((node) =>
        [...node.data.matchAll(/[A-Za-z]+|[^\sA-Za-z]+/g)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
          // A link has no spaces to break at.
          if (pieces.length > 1 && /^[A-Za-z]/.test(word) && !text.startsWith('http'))
            faults.push(`Broken word: ${word}`);
          return pieces;
        }),
      );
    const frames = around(owner);
    const scroller = frames.find((frame) => scrolls(getComputedStyle(frame).overflowY));
    const sideways = frames.some((frame) => scrolls(getComputedStyle(frame).overflowX));
    for (const whole of boxes) {
      // The letters take the middle of their line.
      const box = new DOMRect(whole.x, whole.y + whole.height * 0.2, whole.width, whole.height * 0.6);
      lines.push({ text, box, owner, scroller });
      const cuts = frames.some((frame, index) => {
        const { overflowX, overflowY } = getComputedStyle(frame);
        if (overflowX === 'visible' && !frame.matches('[data-press-area]')) return false;
        const edge = frame.getBoundingClientRect();
        const across = box.left < edge.left - 1 || box.right > edge.right + 1;
        const down = box.top < edge.top - 1 || box.bottom > edge.bottom + 1;
        const scrolled = scrolls(overflowY) || (scroller && index > frames.indexOf(scroller));
        return (across && !sideways) || (down && !scrolled);
      });
      if (cuts) faults.push(`Cut off: ${text}`);
    }
  }

  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(index + 1)) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      if (a.scroller === b.scroller && a.owner !== b.owner && across > 1 && down > 1)
        faults.push(`Overlap: ${a.text} and ${b.text}`);
    }
  }

  for (const target of [...front.querySelectorAll('[data-press-area]')].filter(shown)) {
    const { width, height } = target.getBoundingClientRect();
    // A chart's bar is narrow, but as tall as the chart.
    const roomy = Math.min(width, height) >= THUMB - 0.5 || (width >= 32 && height >= 3 * THUMB);
    if (!roomy) faults.push(`Small target: ${target.ariaLabel ?? target.textContent}`);
  }
  return [...new Set(faults)];
}

export async function expectTidy(page: Page) {
  // Charts lay themselves out again once they have been measured.
  await expect.soft.poll(() => page.evaluate(findFaults), { timeout: 3000 }).toEqual([]);
}
