import { chacha20 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/ciphers/utils.js';

export function createSeed(): string {
  return bytesToHex(randomBytes(32));
}

/**
 * Returns a function that fills its argument with the next random bytes of `seed`. A stream cipher
 * keeps `secrets` unpredictable, and a replay needs only the seed, however many bytes were read.
 */
export function createRandomSource(seed: string): (bytes: Uint8Array) => void {
  const key = hexToBytes(seed);
  let callCount = 0;
  return (bytes) => {
    const nonce = new Uint8Array(Uint32Array.of(callCount++, 0, 0).buffer);
    bytes.set(chacha20(key, nonce, new Uint8Array(bytes.length)));
  };
}
