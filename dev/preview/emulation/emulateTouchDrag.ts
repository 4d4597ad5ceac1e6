const DRAG_THRESHOLD_PIXELS = 12;

function findHorizontalScrollView(event: Event): Element | undefined {
  return event
    .composedPath()
    .filter((target) => target instanceof HTMLDivElement)
    .find((element) => getComputedStyle(element).overflowX === 'auto');
}

/**
 * Makes a horizontal mouse drag behave as a touch drag: it scrolls a horizontal list, which a mouse
 * wheel cannot, and its release does not press the control under the pointer.
 */
export function emulateTouchDrag(): void {
  let drag: { startX: number; startScrollLeft: number; scrollView?: Element } | null = null;
  let shouldSuppressClick = false;

  function startDrag(event: PointerEvent): void {
    const scrollView = findHorizontalScrollView(event);
    drag = { startX: event.clientX, startScrollLeft: scrollView?.scrollLeft ?? 0, scrollView };
    shouldSuppressClick = false;
  }

  function updateDrag(event: MouseEvent): void {
    if (drag === null || event.buttons === 0) {
      return;
    }
    const distance = event.clientX - drag.startX;
    shouldSuppressClick ||= Math.abs(distance) > DRAG_THRESHOLD_PIXELS;
    drag.scrollView?.scroll({ left: drag.startScrollLeft - distance });
  }

  function suppressClickAfterDrag(event: MouseEvent): void {
    // `detail` is 0 for a click that the keyboard triggers.
    if (shouldSuppressClick && event.detail > 0) {
      event.stopPropagation();
    }
  }

  addEventListener('pointerdown', startDrag, { capture: true });
  addEventListener('mousemove', updateDrag, { capture: true });
  addEventListener('click', suppressClickAfterDrag, { capture: true });
}
