import type { NavigatorScreenParams } from '@react-navigation/native';

import type { FormRequest } from '@/features/readings/domain/opening';
import type { ReadingType } from '@/features/readings/domain/reading';
import type { Day } from '@/shared/utils/days';

// A screen gets its route's parameters as props. In a browser they come from the address,
// so each screen checks them. They never hold a person's text, which would stay in the history.

/** A web path, whose type also names the route's parameters. */
type Path<Params> = string & { takes?: [Params] };

const path = <Params = undefined>(text: string): Path<Params> => text;

export const TAB_PATHS = {
  Home: path(''),
  History: path('history'),
  Charts: path<{ type?: ReadingType } | undefined>('charts'),
  Medicines: path('medicines'),
};

export const PAGE_PATHS = {
  /** `finish` is the id of a half-written reading. */
  AddReading: path<(FormRequest & { finish?: string }) | undefined>('add'),
  EditReading: path<{ id: string }>('edit'),
  MedicineForm: path<{ id?: string; restart?: boolean } | undefined>('medicine-form'),
  Medicine: path<{ id: string }>('medicine'),
  /** The dose card; `ids` are dose ids, joined by commas. */
  Doses: path<{ day: Day; ids?: string; medicineId?: string }>('doses'),
  Routine: path('routine'),
  RoutineTest: path<{ id?: string } | undefined>('routine-test'),
  Tags: path<{ compare?: 'glucose' | 'bp' } | undefined>('tags'),
  Reports: path('reports'),
  Export: path<
    | {
        days?: number;
        from?: Day;
        to?: Day;
        type?: ReadingType;
        sheet?: 'logbook' | 'diary';
        firstDay?: 'counted';
      }
    | undefined
  >('export'),
  Learn: path('learn'),
  Article: path<{ id: string }>('article'),
  Settings: path('settings'),
  Targets: path('targets'),
  Disclaimer: path('disclaimer'),
  Profiles: path('profiles'),
  ProfileSettings: path('profile'),
  DeleteData: path('delete-data'),
  Backup: path('backup'),
  Import: path('import'),
  Sync: path('sync'),
  Meters: path('meters'),
  Health: path('health'),
};

type RoutesOf<Paths extends Record<string, Path<unknown>>> = {
  [Name in keyof Paths]: NonNullable<Paths[Name]['takes']>[0];
};

export type TabRoutes = RoutesOf<typeof TAB_PATHS>;
export type PageRoutes = RoutesOf<typeof PAGE_PATHS>;
export type StackRoutes = PageRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
