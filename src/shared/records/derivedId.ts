import { v5 } from 'uuid';

// Part of the stored format: changing it would change every dose's and import's id.
const NAMESPACE = '6f1c1f0e-8a57-4d0b-9c53-2b7f4f6d3a19';

/** The same parts give the same uuid on every phone. */
export const derivedId = (...parts: string[]): string => v5(JSON.stringify(parts), NAMESPACE);
