/** Separates the simulated phone's state from the app's keys, which are in `localStorage` too. */
const KEY_PREFIX = 'preview.';

export function isPreviewStateKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

export function readPreviewState<Value>(name: string, defaultValue: Value): Value {
  const json = localStorage.getItem(KEY_PREFIX + name);
  return json === null ? defaultValue : (JSON.parse(json) as Value);
}

export function writePreviewState(name: string, value: string | number): void {
  localStorage.setItem(KEY_PREFIX + name, JSON.stringify(value));
}
