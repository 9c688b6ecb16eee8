import type { Wiring } from './wiring';

export const settings: Wiring = {};
