import type {Locator} from '@playwright/test';

interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface TextBlock {
  text: string;
  /** One rectangle a line, trimmed to about the height of its glyphs. */
  lines: Rect[];
  /** The root, and each ancestor that clips or paints a background. */
  containers: Rect[];
  /** Identifies the enclosing scroll view; -1 outside any. */
  scrollViewIndex: number;
  hasBrokenWord: boolean;
  isTruncated: boolean;
}

const TOLERANCE_PX = 1;

/** Runs in the page, so it may use nothing from outside its body. */
function readTextBlocks(root: Element): TextBlock[] {
  const GLYPH_HEIGHT_EM = 0.8;
  // Chinese, Japanese and Korean may break between any two characters.
  // A word may break at a soft hyphen, whose box is reported with the next letter.
  const WORD = /(?<!\u00ad)[\p{Script=Latin}\p{M}\p{N}]+/gu;
  const ICON_GLYPH = /^\p{Co}$/u;

  function readLines(node: Node, start: number, end: number): Rect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    const fontSize = parseFloat(getComputedStyle(node.parentElement!).fontSize);
    const halfHeight = (fontSize * GLYPH_HEIGHT_EM) / 2;
    return [...range.getClientRects()]
      .filter(({width}) => width > 0)
      .map(({left, right, top, bottom}) => {
        const centerY = (top + bottom) / 2;
        return {
          left,
          right,
          top: centerY - halfHeight,
          bottom: centerY + halfHeight,
        };
      });
  }

  const scrollViews = [...root.querySelectorAll('*')].filter(element =>
    /auto|scroll/.test(getComputedStyle(element).overflowY),
  );

  /** Stops at a scroll view, which bounds its content only sideways. */
  function readContainers(element: Element): Rect[] {
    const style = getComputedStyle(element);
    const rect = element.getBoundingClientRect().toJSON();
    if (scrollViews.includes(element)) {
      return [{...rect, top: -Infinity, bottom: Infinity}];
    }
    if (element === root) {
      return [rect];
    }
    const isContainer =
      style.overflow !== 'visible' ||
      style.backgroundColor !== 'rgba(0, 0, 0, 0)';
    return [
      ...(isContainer ? [rect] : []),
      ...readContainers(element.parentElement!),
    ];
  }

  const blocks: TextBlock[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent!;
    const element = node.parentElement!;
    if (text.trim() === '' || ICON_GLYPH.test(text)) {
      continue;
    }
    const textNode = node;
    const readMatches = (pattern: RegExp) =>
      [...text.matchAll(pattern)].map(({0: match, index}) =>
        readLines(textNode, index, index + match.length),
      );
    blocks.push({
      text,
      // Reading run by run leaves out the spaces that hang past the end of a line.
      lines: readMatches(/\S+/g).flat(),
      containers: readContainers(element),
      scrollViewIndex: scrollViews.findLastIndex(scrollView =>
        scrollView.contains(element),
      ),
      hasBrokenWord: readMatches(WORD).some(
        lines => lines.length > 1 && lines[0].bottom < lines.at(-1)!.top,
      ),
      isTruncated:
        getComputedStyle(element).overflow !== 'visible' &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 1),
    });
  }
  return blocks;
}

function isInside(inner: Rect, outer: Rect): boolean {
  return (
    inner.left >= outer.left - TOLERANCE_PX &&
    inner.right <= outer.right + TOLERANCE_PX &&
    inner.top >= outer.top - TOLERANCE_PX &&
    inner.bottom <= outer.bottom + TOLERANCE_PX
  );
}

function doRectsOverlap(a: Rect, b: Rect): boolean {
  return (
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE_PX &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE_PX
  );
}

function isClipped({lines, containers, isTruncated}: TextBlock): boolean {
  return (
    isTruncated ||
    lines.some(line => containers.some(box => !isInside(line, box)))
  );
}

/** Text that is scrolled out of sight does not overlap what lies beside its scroll view. */
function doBlocksOverlap(a: TextBlock, b: TextBlock): boolean {
  return (
    a.scrollViewIndex === b.scrollViewIndex &&
    a.lines.some(line =>
      b.lines.some(otherLine => doRectsOverlap(line, otherLine)),
    )
  );
}

/**
 * Describes each text under `root` that is clipped, spills out of its surface,
 * breaks inside a word or overlaps other text. Empty when the layout holds.
 */
export async function findTextLayoutProblems(root: Locator): Promise<string[]> {
  const blocks = await root.evaluate(readTextBlocks);
  if (blocks.length === 0) {
    throw new Error('Expected text under root, found none');
  }
  return blocks.flatMap((block, index) => [
    ...(isClipped(block) ? [`"${block.text}" is clipped`] : []),
    ...(block.hasBrokenWord ? [`"${block.text}" breaks inside a word`] : []),
    ...blocks
      .slice(index + 1)
      .filter(other => doBlocksOverlap(block, other))
      .map(other => `"${block.text}" overlaps "${other.text}"`),
  ]);
}
