/** A measured word or control. */
export interface Box {
  label: string;
  element: Element;
  rect: DOMRect;
}

export interface WordBox extends Box {
  lineCount: number;
}

const CONTROL_SELECTOR =
  'input, textarea, [role="button"], [role="radio"], [role="switch"], [role="tab"]';
/** The operating system lays out the real date picker. */
const IGNORED_SELECTOR = '[aria-hidden="true"], .date-picker';
/** A line may break at a space or a hyphen. "CHF 20.00" has a no-break space, so it is one word. */
const WORD_PATTERN = /[^ \n-]+/g;

function listVisibleElements(selector: string): Element[] {
  return Array.from(document.querySelectorAll(`#root :is(${selector})`)).filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      element.closest(IGNORED_SELECTOR) === null,
  );
}

export function measureControls(): Box[] {
  return listVisibleElements(CONTROL_SELECTOR).map((element) => ({
    label: element.ariaLabel ?? element.textContent,
    element,
    rect: element.getBoundingClientRect(),
  }));
}

export function measureWords(): WordBox[] {
  return listVisibleElements(':not(textarea)').flatMap((element) =>
    Array.from(element.childNodes)
      .filter((node) => node instanceof Text)
      .flatMap((textNode) => measureTextNode(textNode, element)),
  );
}

function measureTextNode(textNode: Text, element: Element): WordBox[] {
  return Array.from(textNode.data.matchAll(WORD_PATTERN), ({ 0: label, index }) => {
    const range = new Range();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + label.length);
    const lineCount = new Set(Array.from(range.getClientRects(), (rect) => rect.top)).size;
    return { label, element, rect: range.getBoundingClientRect(), lineCount };
  });
}

export function isScrollView(
  element: Element,
  overflowProperty: 'overflowX' | 'overflowY',
): boolean {
  return ['auto', 'scroll'].includes(getComputedStyle(element)[overflowProperty]);
}

/** Returns `element` and its ancestors, innermost first, without those that have no box. */
export function listContainers(element: Element | null): Element[] {
  if (element === null) {
    return [];
  }
  const hasBox = !['inline', 'contents'].includes(getComputedStyle(element).display);
  return [...(hasBox ? [element] : []), ...listContainers(element.parentElement)];
}
