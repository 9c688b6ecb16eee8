import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Period } from '@/features/readings/domain/period';
import type { ReadingType, SugarTiming } from '@/features/readings/domain/reading';
import type { Day } from '@/shared/utils/days';

// A screen gets its route's parameters as props. In a browser they come from the address,
// so each screen checks them. They never hold a person's text, which would stay in the history.

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Charts: { type?: ReadingType } | undefined;
  Medicines: undefined;
};

export type PageRoutes = {
  AddReading: (SugarTiming & { type?: ReadingType; day?: Day }) | undefined;
  EditReading: { id: string };
  MedicineForm: { id?: string } | undefined;
  Medicine: { id: string };
  /** The dose card; `ids` are dose ids, joined by commas. */
  Doses: { day: Day; ids?: string };
  Tags: undefined;
  Reports: undefined;
  Export: { period?: Period; to?: Day; type?: ReadingType } | undefined;
  Learn: undefined;
  Article: { id: string };
  Settings: undefined;
  Targets: undefined;
  Disclaimer: undefined;
  Profiles: undefined;
  ProfileSettings: undefined;
  DeleteData: undefined;
  Backup: undefined;
  Import: undefined;
  Sync: undefined;
  Meters: undefined;
  Health: undefined;
};

export type StackRoutes = PageRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Home: '',
  History: 'history',
  Charts: 'charts',
  Medicines: 'medicines',
};

export const PAGE_PATHS: Record<keyof PageRoutes, string> = {
  AddReading: 'add',
  EditReading: 'edit',
  MedicineForm: 'medicine-form',
  Medicine: 'medicine',
  Doses: 'doses',
  Tags: 'tags',
  Reports: 'reports',
  Export: 'export',
  Learn: 'learn',
  Article: 'article',
  Settings: 'settings',
  Targets: 'targets',
  Disclaimer: 'disclaimer',
  Profiles: 'profiles',
  ProfileSettings: 'profile',
  DeleteData: 'delete-data',
  Backup: 'backup',
  Import: 'import',
  Sync: 'sync',
  Meters: 'meters',
  Health: 'health',
};
