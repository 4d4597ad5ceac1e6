import type { PressableProps, TextProps } from 'react-native';

type NativeProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> &
  Pick<PressableProps, 'hitSlop'>;

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: NativeProps;
}

/**
 * Returns the props of the components that render `element`. react-native-web drops those that only
 * a phone implements, so they exist only in React's fiber tree.
 */
export function getNativeProps(element: Element): NativeProps {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = fiberKey === undefined ? null : (Reflect.get(element, fiberKey) as Fiber).return;
  let props: NativeProps = {};
  // A string `type` marks the parent DOM element.
  while (fiber !== null && typeof fiber.type !== 'string') {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  return props;
}
