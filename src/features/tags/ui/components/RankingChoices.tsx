import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { rangeOf, type DayRange, type Period } from '@/features/readings/domain/period';
import { namePeriod, PeriodChoices } from '@/features/readings/ui/filter/PeriodChoice';
import { mealRises } from '@/features/sugar/infrastructure/pairQueries';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Choice, ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { Loaded } from '@/shared/ui/Loaded';

import { MEASURES, type Measure } from '../../domain/ranking';

const MEASURE_TITLE = 'Readings to compare';

interface MeasureProps {
  measure: Measure;
  onMeasure: (measure: Measure) => void;
}

function MeasureChoices({ measure, onMeasure, range }: MeasureProps & { range?: DayRange }) {
  const query = useProfileQuery(['mealRises', range], (db, profile) =>
    mealRises(db, profile, { ...range }),
  );
  return (
    <Loaded query={query}>
      {(rises) => (
        <ChoiceGroup
          label={MEASURE_TITLE}
          options={optionsOf(MEASURES).filter(
            ({ value }) => value !== 'rise' || value === measure || rises.length > 0,
          )}
          value={measure}
          onChange={onMeasure}
        />
      )}
    </Loaded>
  );
}

interface Props extends MeasureProps {
  /** Unset means all dates. */
  period: Period | undefined;
  onPeriod: (period: Period | undefined) => void;
}

/** The two pills that say what is compared, and over which dates. */
export function RankingChoices({ measure, onMeasure, period, onPeriod }: Props): ReactElement {
  const today = useCurrentDay();
  const [open, setOpen] = useState<string>();
  const close = (): void => setOpen(undefined);
  const pills = { [MEASURE_TITLE]: MEASURES[measure], Dates: namePeriod(period, today) };
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(pills).map(([title, label]) => (
        <Choice
          key={title}
          role="button"
          opensList
          label={label}
          spokenLabel={`${title}: ${label}`}
          picked={false}
          onPress={() => setOpen(title)}
        />
      ))}
      {open === MEASURE_TITLE && (
        <BottomSheet title={open} onClose={close}>
          <MeasureChoices
            measure={measure}
            range={period && rangeOf(period, today)}
            onMeasure={(next) => {
              onMeasure(next);
              close();
            }}
          />
        </BottomSheet>
      )}
      {open === 'Dates' && (
        <BottomSheet
          title={open}
          onClose={close}
          footer={<ActionButton label="Done" onPress={close} />}
        >
          <PeriodChoices offersAll value={period} onChange={onPeriod} />
        </BottomSheet>
      )}
    </View>
  );
}
