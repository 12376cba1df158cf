import { v4 } from 'uuid';

import type { RandomByteSource } from '../ports';

const UUID_BYTE_COUNT = 16;

export function generateUuid(getRandomBytes: RandomByteSource): string {
  return v4({ random: getRandomBytes(UUID_BYTE_COUNT) });
}
