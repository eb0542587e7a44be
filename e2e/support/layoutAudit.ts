import type { Page } from '@playwright/test';

const OVERLAP_TOLERANCE = 1;
/** An id, a translation key, an error code, or a value that was not formatted. */
const RAW_VALUE_PATTERN =
  /[0-9a-f]{8}-[0-9a-f]{4}-|^[a-z]\w+(\.[a-z]\w+)+$|\b[A-Z]+(_[A-Z]+)+\b|\b(undefined|null|NaN)\b|\{\{|\[object/;

type Box = Pick<DOMRect, 'top' | 'right' | 'bottom' | 'left'>;

interface TextLayout {
  text: string;
  /** The visible lines. */
  lineBoxes: Box[];
  /** Equal for texts that scroll together; a floating control covers other text by design. */
  layerIndex: number;
  isTruncated: boolean;
  isOutsideContainer: boolean;
  brokenWords: string[];
}

/** Checks every mounted text of the visible screen, including what is scrolled out of view. */
export async function auditLayout(page: Page) {
  const layouts = await page.evaluate(measureTexts);
  const faults = layouts.flatMap((layout, index) => [
    ...(layout.isOutsideContainer ? [`outside its container: ${layout.text}`] : []),
    ...(RAW_VALUE_PATTERN.test(layout.text) ? [`raw value: ${layout.text}`] : []),
    ...layout.brokenWords.map((word) => `line break inside "${word}": ${layout.text}`),
    ...layouts
      .slice(index + 1)
      .filter((otherLayout) => areOverlapping(layout, otherLayout))
      .map((otherLayout) => `overlap: ${layout.text} | ${otherLayout.text}`),
  ]);
  const truncatedTexts = layouts.filter((layout) => layout.isTruncated).map((layout) => layout.text);
  return { faults: [...new Set(faults)], truncatedTexts: [...new Set(truncatedTexts)] };
}

function areOverlapping(first: TextLayout, second: TextLayout): boolean {
  return (
    first.layerIndex === second.layerIndex &&
    first.lineBoxes.some((box) =>
      second.lineBoxes.some(
        (otherBox) =>
          Math.min(box.right, otherBox.right) - Math.max(box.left, otherBox.left) > OVERLAP_TOLERANCE &&
          Math.min(box.bottom, otherBox.bottom) - Math.max(box.top, otherBox.top) > OVERLAP_TOLERANCE,
      ),
    )
  );
}

/** Runs in the page, so it contains the functions that it calls. */
function measureTexts(): TextLayout[] {
  const TOLERANCE = 1.5;
  // A line's box includes the font's ascent and descent, which glyphs do not fill.
  const LINE_INSET_RATIO = 0.2;
  // A longer word is a link or an address, which may break anywhere.
  const WORD_PATTERN = /(?<!\S)[\p{L}\p{N}']{2,20}(?=[\s,.:;!?]|$)(?![.:]\S)/gu;
  const layers: Element[] = [];

  function findAncestor(element: Element, predicate: (style: CSSStyleDeclaration) => boolean): Element {
    const parent = element.parentElement;
    return parent === document.body || predicate(getComputedStyle(parent))
      ? parent
      : findAncestor(parent, predicate);
  }

  function listTextNodes(node: Node): Text[] {
    return node instanceof Text ? [node] : [...node.childNodes].flatMap(listTextNodes);
  }

  function listLineBoxes(node: Text, { index, 0: characters }: RegExpExecArray): Box[] {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + characters.length);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ top, right, bottom, left, height }) => {
        const inset = height * LINE_INSET_RATIO;
        return { top: top + inset, right, bottom: bottom - inset, left };
      });
  }

  function isOutsideContainer(element: Element, lineBoxes: Box[]): boolean {
    const container = findAncestor(
      element,
      (style) => style.overflow !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)',
    );
    const { overflowX, overflowY } = getComputedStyle(container);
    const { top, right, bottom, left } = container.getBoundingClientRect();
    return lineBoxes.some(
      (box) =>
        (overflowX !== 'auto' && Math.max(left - box.left, box.right - right) > TOLERANCE) ||
        (overflowY !== 'auto' && Math.max(top - box.top, box.bottom - bottom) > TOLERANCE),
    );
  }

  function measureText(element: HTMLElement): TextLayout {
    const nodes = listTextNodes(element);
    const bounds = element.getBoundingClientRect();
    const allBoxes = nodes.flatMap((node) =>
      [...node.data.matchAll(/\S+/g)].flatMap((match) => listLineBoxes(node, match)),
    );
    const isHidden = (box: Box) => box.top > bounds.bottom || box.right > bounds.right + 0.1;
    const isTruncated = getComputedStyle(element).overflow !== 'visible' && allBoxes.some(isHidden);
    const lineBoxes = isTruncated ? allBoxes.filter((box) => !isHidden(box)) : allBoxes;
    const layer = findAncestor(element, (style) => style.overflow.includes('auto'));
    layers.push(layer);

    return {
      text: element.textContent,
      lineBoxes,
      layerIndex: layers.indexOf(layer),
      isTruncated,
      isOutsideContainer: isOutsideContainer(element, lineBoxes),
      brokenWords: nodes.flatMap((node) =>
        [...node.data.matchAll(WORD_PATTERN)]
          .filter((match) => new Set(listLineBoxes(node, match).map(({ top }) => top)).size > 1)
          .map(([word]) => word),
      ),
    };
  }

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  return [...root.querySelectorAll<HTMLElement>('[dir=auto]:not(input, textarea)')]
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map(measureText);
}
