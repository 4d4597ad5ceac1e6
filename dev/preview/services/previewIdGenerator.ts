import type { IdGenerator } from '@/services/system';
import { createRandom } from '@dev/data/random';

const random = createRandom(Date.now());

/** `crypto.randomUUID` is undefined when the preview is opened over HTTP from another device. */
export const previewIdGenerator: IdGenerator = { createId: () => random.createUuid() };
