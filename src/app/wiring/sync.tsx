import type { Wiring } from './wiring';

export const sync: Wiring = {};
