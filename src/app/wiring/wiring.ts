import type { ComponentType } from 'react';

import type { Db } from '@/shared/db/tables';

import type { PageRoutes, TabRoutes } from '../routes';

type Routes = Omit<TabRoutes, 'Home'> & PageRoutes;
type PropsOf<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;

export type Screens = { [Name in keyof Routes]: ComponentType<PropsOf<Routes[Name]>> };

/** What one part of the app plugs in. Its file also provides that part's real adapters. */
export interface Wiring {
  screens?: Partial<Screens>;
  /** Runs once the database is open, whether or not a profile is. May return its clean-up. */
  start?(db: Db): (() => void) | void;
  /** Always mounted, over whichever screen is showing, the Lock screen included. */
  Overlay?: ComponentType;
}
