import type { Wiring } from './wiring';

export const reports: Wiring = {};
