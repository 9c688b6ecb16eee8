import { createElement, type ComponentType, type FunctionComponent } from 'react';

import { BackupScreen } from '@/features/backup/ui/screens/BackupScreen';
import { ChartsScreen } from '@/features/charts/ui/screens/ChartsScreen';
import { ExportScreen } from '@/features/export/ui/screens/ExportScreen';
import { HealthScreen } from '@/features/health/ui/screens/HealthScreen';
import { HistoryScreen } from '@/features/history/ui/screens/HistoryScreen';
import { HomeScreen } from '@/features/home/ui/screens/HomeScreen';
import { ImportScreen } from '@/features/import/ui/screens/ImportScreen';
import { ArticleScreen } from '@/features/learn/ui/screens/ArticleScreen';
import { LearnScreen } from '@/features/learn/ui/screens/LearnScreen';
import { DosesScreen } from '@/features/medicines/ui/screens/DosesScreen';
import { MedicineFormScreen } from '@/features/medicines/ui/screens/MedicineFormScreen';
import { MedicineScreen } from '@/features/medicines/ui/screens/MedicineScreen';
import { MedicinesScreen } from '@/features/medicines/ui/screens/MedicinesScreen';
import { MetersScreen } from '@/features/meters/ui/screens/MetersScreen';
import { ProfileSettingsScreen } from '@/features/profiles/ui/screens/ProfileSettingsScreen';
import { ProfilesScreen } from '@/features/profiles/ui/screens/ProfilesScreen';
import {
  AddReadingScreen,
  EditReadingScreen,
} from '@/features/readings/ui/screens/ReadingFormScreens';
import { ReportsScreen } from '@/features/reports/ui/screens/ReportsScreen';
import { RoutineScreen } from '@/features/routine/ui/screens/RoutineScreen';
import { RoutineTestScreen } from '@/features/routine/ui/screens/RoutineTestScreen';
import { DisclaimerScreen } from '@/features/settings/ui/screens/DisclaimerScreen';
import { SettingsScreen } from '@/features/settings/ui/screens/SettingsScreen';
import { TargetsScreen } from '@/features/settings/ui/screens/TargetsScreen';
import { DeleteDataWithSyncScreen } from '@/features/sync/ui/screens/DeleteDataWithSyncScreen';
import { SyncScreen } from '@/features/sync/ui/screens/SyncScreen';
import { TagsScreen } from '@/features/tags/ui/screens/TagsScreen';

import type { PageRoutes, TabRoutes } from './routes';

type Routes = TabRoutes & PageRoutes;
type Props = {
  [Name in keyof Routes]: [Routes[Name]] extends [undefined] ? object : NonNullable<Routes[Name]>;
};

// Metro runs a module when its name is first used, so a screen costs nothing until it is opened.
const SCREENS: { [Name in keyof Routes]: () => ComponentType<Props[Name]> } = {
  Home: () => HomeScreen,
  History: () => HistoryScreen,
  Charts: () => ChartsScreen,
  Medicines: () => MedicinesScreen,
  AddReading: () => AddReadingScreen,
  EditReading: () => EditReadingScreen,
  MedicineForm: () => MedicineFormScreen,
  Medicine: () => MedicineScreen,
  Doses: () => DosesScreen,
  Routine: () => RoutineScreen,
  RoutineTest: () => RoutineTestScreen,
  Tags: () => TagsScreen,
  Reports: () => ReportsScreen,
  Export: () => ExportScreen,
  Learn: () => LearnScreen,
  Article: () => ArticleScreen,
  Settings: () => SettingsScreen,
  Targets: () => TargetsScreen,
  Disclaimer: () => DisclaimerScreen,
  Profiles: () => ProfilesScreen,
  ProfileSettings: () => ProfileSettingsScreen,
  DeleteData: () => DeleteDataWithSyncScreen,
  Backup: () => BackupScreen,
  Import: () => ImportScreen,
  Sync: () => SyncScreen,
  Meters: () => MetersScreen,
  Health: () => HealthScreen,
};

type Routed<Name extends keyof Routes> = FunctionComponent<{ route: { params?: Props[Name] } }>;

/** A route's `getComponent`. The screen gets the route's parameters as props. */
export function lazyScreen<Name extends keyof Routes>(name: Name): () => Routed<Name> {
  const WithParams: Routed<Name> = ({ route }) =>
    createElement<Props[Name]>(SCREENS[name](), route.params);
  return () => WithParams;
}
