import type { SystemUi } from '@/services/system';
import { createFakeSystemUi } from '@dev/fakes/fakeSystemUi';

/** The preview's style sheets use `light-dark()`, so they follow `color-scheme`. */
export function createPreviewSystemUi(): SystemUi {
  return {
    ...createFakeSystemUi(),
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    setRootBackgroundColor(color) {
      document.body.style.backgroundColor = color;
    },
  };
}
