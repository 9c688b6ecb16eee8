import type { Wiring } from './wiring';

export const readings: Wiring = {};
