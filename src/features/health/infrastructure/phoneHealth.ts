import type { HealthBridge } from '../application/healthBridge';

/** A browser has no health store; each phone has a twin of this file. */
export const phoneHealth: HealthBridge | null = null;
