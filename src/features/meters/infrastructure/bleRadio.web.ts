import type { MeterRadio } from '../application/meterRadio';

export const bleRadio: MeterRadio | null = null;
