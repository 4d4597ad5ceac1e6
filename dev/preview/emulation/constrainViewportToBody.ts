/**
 * In a wide window, `body` is the phone's screen. react-native-web derives `Dimensions` from
 * `visualViewport`, which would otherwise report the size of the whole window.
 */
export function constrainViewportToBody(): void {
  const viewport = window.visualViewport;
  if (viewport === null) {
    return;
  }
  Object.defineProperties(viewport, {
    width: { get: () => document.body.clientWidth / viewport.scale },
    height: { get: () => document.body.clientHeight / viewport.scale },
  });
  viewport.dispatchEvent(new Event('resize'));
}
