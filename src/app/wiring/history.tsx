import type { Wiring } from './wiring';

export const history: Wiring = {};
