import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes } from 'expo-crypto';

export const PIN_LENGTH = 4;
const SALT_BYTE_COUNT = 16;

async function computePinHash(pin: string, salt: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);
  return ['sha256', salt, digest].join('$');
}

/** Returns `sha256$<salt>$<digest>`. The PIN is a child gate with 10,000 values, so key stretching adds nothing. */
export function hashPin(pin: string): Promise<string> {
  const salt = Array.from(getRandomBytes(SALT_BYTE_COUNT), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return computePinHash(pin, salt);
}

export async function verifyPin(pin: string, pinHash: string): Promise<boolean> {
  const [, salt = ''] = pinHash.split('$');
  return (await computePinHash(pin, salt)) === pinHash;
}
