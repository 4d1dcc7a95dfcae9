function measureWords(ownWords: string[]) {
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  /** Whether a word lies inside every box around it, up to the one that scrolls that way. */
  function fits(word: DOMRect, element: Element | null, across = true, down = true) {
    if (!element) return true;
    const { overflowX, overflowY, display, position } = getComputedStyle(element);
    const box = element.getBoundingClientRect();
    const middle = (word.top + word.bottom) / 2;
    across &&= !scrolls(overflowX);
    down &&= !scrolls(overflowY);
    if (display !== 'contents') {
      if (across && (word.left < box.left - 1 || word.right > box.right + 1)) return false;
      if (down && (middle < box.top || middle > box.bottom)) return false;
    }
    return position === 'fixed' || fits(word, element.parentElement, across, down);
  }

  function misfitsIn(text: Text) {
    return [...text.data.matchAll(/[\p{L}\p{N}’]+/gu)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) return `“${word}” is broken across lines in “${text.data}”`;

      const mayBeShortened =
        ownWords.includes(text.data.replace(/\s/g, ' ')) &&
        getComputedStyle(text.parentElement).textOverflow === 'ellipsis';
      if (mayBeShortened || fits(range.getBoundingClientRect(), text.parentElement)) return [];
      return `“${word}” is cut off or spills out in “${text.data}”`;
    });
  }

  return [...document.body.querySelectorAll(':not(textarea)')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => [...element.childNodes])
    .flatMap((node) => (node instanceof Text && !node.data.includes('@') ? misfitsIn(node) : []));
}

/** Every visible word that is broken in two, cut off, or outside its box. */
export const findMisfits = (page, ownWords: string[]) => page.evaluate(measureWords, ownWords);
