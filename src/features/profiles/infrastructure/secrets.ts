import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

export const hashSecret = (salt: string, secret: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${secret}`);

/** Twelve digits in groups of four, which are easy to copy by hand in any script. */
export function newRecoveryCode(): string {
  const groups = Array.from(getRandomValues(new Uint32Array(3)), (random) => random % 10_000);
  return groups.map((group) => String(group).padStart(4, '0')).join(' ');
}
