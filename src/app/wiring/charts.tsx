import type { Wiring } from './wiring';

export const charts: Wiring = {};
