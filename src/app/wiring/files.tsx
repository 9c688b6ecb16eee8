import type { Wiring } from './wiring';

export const files: Wiring = {};
