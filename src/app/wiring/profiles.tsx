import type { Wiring } from './wiring';

export const profiles: Wiring = {};
