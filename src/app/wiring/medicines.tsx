import type { Wiring } from './wiring';

export const medicines: Wiring = {};
