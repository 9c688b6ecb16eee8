import crypto from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256', SHA512: 'SHA-512' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };
export const randomUUID = () => crypto.randomUUID();
export const getRandomBytes = (count: number) => new Uint8Array(crypto.randomBytes(count));
export const getRandomValues = (array: Uint8Array) => crypto.randomFillSync(array);
export const digestStringAsync = async (algorithm: string, text: string, options?) =>
  crypto
    .createHash(algorithm.replace('-', ''))
    .update(text)
    .digest(options?.encoding ?? 'hex');
