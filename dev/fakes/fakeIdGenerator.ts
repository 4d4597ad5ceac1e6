import type { IdGenerator } from '@/services/system';

/** Returns a UUID whose last group is `sequenceNumber`. */
function formatSequentialId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export function createFakeIdGenerator(): IdGenerator {
  let idCount = 0;

  return {
    createId() {
      idCount += 1;
      return formatSequentialId(idCount);
    },
  };
}
