import type { Wiring } from './wiring';

export const devices: Wiring = {};
