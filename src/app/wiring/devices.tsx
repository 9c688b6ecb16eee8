import { keepHealthLinked } from '@/features/health/application/importAndSend';
import { healthBridge } from '@/features/health/application/healthBridge';
import { phoneHealth } from '@/features/health/infrastructure/phoneHealth';
import { HealthScreen } from '@/features/health/ui/screens/HealthScreen';
import { meterRadio } from '@/features/meters/application/meterRadio';
import { bleRadio } from '@/features/meters/infrastructure/bleRadio';
import { MetersScreen } from '@/features/meters/ui/screens/MetersScreen';

import type { Wiring } from './wiring';

meterRadio.provide(bleRadio);
healthBridge.provide(phoneHealth);

export const devices: Wiring = {
  screens: { Meters: MetersScreen, Health: HealthScreen },
  start: (db) => (phoneHealth ? keepHealthLinked(db, phoneHealth) : undefined),
};
