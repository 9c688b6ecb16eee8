import { charts } from './charts';
import { devices } from './devices';
import { files } from './files';
import { history } from './history';
import { medicines } from './medicines';
import { profiles } from './profiles';
import { readings } from './readings';
import { reports } from './reports';
import { settings } from './settings';
import { sync } from './sync';
import type { Screens } from './wiring';

export { gateScreens } from './profiles';

export const parts = [
  readings,
  settings,
  profiles,
  medicines,
  charts,
  history,
  reports,
  files,
  sync,
  devices,
];

export const screens = Object.assign({}, ...parts.map((part) => part.screens)) as Screens;
