import { getNativeProps } from '@dev/preview/emulation/getNativeProps';

import { type Box, isScrollView, listContainers, measureControls, measureWords } from './boxes';

const MIN_TOUCH_TARGET_SIZE = 44;
const TOLERANCE_PIXELS = 1;
const AMOUNT_PATTERN = /\d\.\d\d/;
const AXES = [
  { overflowProperty: 'overflowX', start: 'left', end: 'right' },
  { overflowProperty: 'overflowY', start: 'top', end: 'bottom' },
] as const;

/** Runs in the page. Returns a description of each fault. */
export function auditLayout(): string[] {
  const words = measureWords().filter((word) => !isTruncationAllowed(word));
  const controls = measureControls();

  return [
    ...describeFaults(
      'split word',
      words.filter((word) => word.lineCount > 1),
    ),
    ...describeFaults('clipped word', words.filter(isClipped)),
    ...describeFaults('clipped control', controls.filter(isClipped)),
    ...describeFaults('overlap', filterOverlapping([...words, ...controls])),
    ...describeFaults('clipped number', controls.filter(hasClippedNumber)),
    ...describeFaults('small touch target', controls.filter(hasSmallTouchTarget)),
  ];
}

function describeFaults(faultName: string, boxes: Box[]): string[] {
  return boxes.map(({ label }) => `${faultName}: ${label}`);
}

/** `numberOfLines` may hide any word except an amount. */
function isTruncationAllowed({ element, label }: Box): boolean {
  const [textBlock = element] = listContainers(element);
  const { webkitLineClamp, textOverflow } = getComputedStyle(textBlock);
  return (webkitLineClamp !== 'none' || textOverflow === 'ellipsis') && !AMOUNT_PATTERN.test(label);
}

/** True when the box crosses a visible edge, on an axis along which no scroll view can reveal it. */
function isClipped({ element, rect }: Box): boolean {
  const containers = listContainers(element);

  return AXES.some(({ overflowProperty, start, end }) => {
    let innerRect = rect;
    for (const container of containers) {
      const outerRect = container.getBoundingClientRect();
      const overflow = Math.max(
        outerRect[start] - innerRect[start],
        innerRect[end] - outerRect[end],
      );
      if (isScrollView(container, overflowProperty)) {
        innerRect = outerRect;
      } else if (overflow > TOLERANCE_PIXELS && hasVisibleEdge(container)) {
        return true;
      }
    }
    return false;
  });
}

function hasVisibleEdge(element: Element): boolean {
  const { overflow, backgroundColor } = getComputedStyle(element);
  return overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
}

/** Compares boxes within one scroll view only, because content scrolls under the fixed elements. */
function filterOverlapping(boxes: Box[]): Box[] {
  const groups = Map.groupBy(boxes, ({ element }) =>
    listContainers(element.parentElement).find((container) => isScrollView(container, 'overflowY')),
  );
  return [...groups.values()].flatMap((group) =>
    group.filter((box) =>
      group.some(
        (other) => areOverlapping(box.rect, other.rect) && !areNested(box.element, other.element),
      ),
    ),
  );
}

function areNested(first: Element, second: Element): boolean {
  return first.contains(second) || second.contains(first);
}

function areOverlapping(first: DOMRect, second: DOMRect): boolean {
  return AXES.every(
    ({ start, end }) =>
      Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > TOLERANCE_PIXELS,
  );
}

function hasClippedNumber({ element }: Box): boolean {
  return (
    element.matches('[inputmode="decimal"], [inputmode="numeric"]') &&
    element.scrollWidth - element.clientWidth > TOLERANCE_PIXELS
  );
}

function hasSmallTouchTarget({ element, rect }: Box): boolean {
  const { hitSlop } = getNativeProps(element);
  const margin = typeof hitSlop === 'number' ? hitSlop : 0;
  return Math.round(Math.min(rect.width, rect.height)) + 2 * margin < MIN_TOUCH_TARGET_SIZE;
}
