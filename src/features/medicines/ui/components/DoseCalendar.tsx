import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Loaded } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';
import { RoundButton } from '@/shared/ui/RoundButton';
import { usePalette } from '@/shared/ui/theme/useTheme';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { formatDay } from '@/shared/utils/dateWords';
import { addDays, localDay, type Day } from '@/shared/utils/days';

import { monthOf, summariseDay, weeksOf } from '../../domain/calendar';
import type { Dose } from '../../domain/dose';
import { WEEKDAYS } from '../../domain/wording';
import { DAY_LOOKS } from '../statusLooks';
import { useDoses } from '../useDoses';

interface CellProps {
  day: Day;
  doses: Dose[];
  now: number;
  onPress: () => void;
}

function DayCell({ day, doses, now, onPress }: CellProps): ReactElement {
  const palette = usePalette();
  const today = localDay(now);
  const { mark, words } = summariseDay(doses, now);
  const look = mark && DAY_LOOKS[mark];
  const filled = look && mark !== 'pending' ? look.tone : undefined;
  return (
    <Touchable
      aria-label={`${formatDay(day, 'dddd D MMMM')}: ${words}`}
      disabled={day > today}
      onPress={onPress}
      className="flex-1 p-0.5"
    >
      <View
        className={`min-h-12 grow items-center rounded-input border py-1 ${day === today ? 'border-link' : 'border-card'}`}
        style={filled && { backgroundColor: palette[`${filled}-fill`] }}
      >
        <ThemedText
          size="detail"
          maxFontSizeMultiplier={1.3}
          weight="strong"
          colour={filled ? `${filled}-ink` : 'soft'}
        >
          {Number(day.slice(8))}
        </ThemedText>
        {look && <Icon name={look.icon} size={16} colour={filled ? `${filled}-ink` : 'soft'} />}
      </View>
    </Touchable>
  );
}

function Key(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {Object.values(DAY_LOOKS).map(({ label, icon, tone }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Icon name={icon} size={14} colour={`${tone}-ink`} />
          <ThemedText size="caption" colour="soft">
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

interface Props {
  medicineId: string;
  firstDay: Day;
  now: number;
}

/** A month of one medicine. Each day up to today opens its doses. */
export function DoseCalendar({ medicineId, firstDay, now }: Props): ReactElement {
  const navigation = useNavigation();
  const today = localDay(now);
  const [chosen, setChosen] = useState<Day>();
  const month = monthOf(chosen ?? today);
  const query = useDoses(month, medicineId);
  return (
    <Panel title="Calendar">
      <View className="flex-row items-center">
        <RoundButton
          on="card"
          icon="chevron-left"
          label="Previous month"
          disabled={month.from <= firstDay}
          onPress={() => setChosen(addDays(month.from, -1))}
        />
        <ThemedText role="status" weight="strong" className="flex-1 text-center">
          {formatDay(month.from, 'MMMM YYYY')}
        </ThemedText>
        <RoundButton
          on="card"
          icon="chevron-right"
          label="Next month"
          disabled={month.to >= today}
          onPress={() => setChosen(addDays(month.to, 1))}
        />
      </View>
      <Loaded query={query}>
        {({ doses }) => (
          <View className="-mx-3">
            <View aria-hidden className="flex-row pb-1">
              {WEEKDAYS.map(({ short }) => (
                <ThemedText
                  key={short}
                  size="fixed"
                  maxFontSizeMultiplier={1.3}
                  colour="soft"
                  className="flex-1 text-center"
                >
                  {short}
                </ThemedText>
              ))}
            </View>
            {weeksOf(month).map((week, row) => (
              <View key={row} className="flex-row">
                {week.map((day, column) =>
                  day ? (
                    <DayCell
                      key={day}
                      day={day}
                      now={now}
                      doses={doses.filter((dose) => dose.day === day)}
                      onPress={() => navigation.navigate('Doses', { day, medicineId })}
                    />
                  ) : (
                    <View key={column} className="flex-1 p-0.5" />
                  ),
                )}
              </View>
            ))}
          </View>
        )}
      </Loaded>
      <Key />
    </Panel>
  );
}
