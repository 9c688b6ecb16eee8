import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { withUnit } from '@/features/readings/domain/scale';
import { Figures } from '@/shared/ui/Figures';
import { useTextScale } from '@/shared/ui/theme/useTextScale';
import { ThemedText } from '@/shared/ui/ThemedText';

import type { Shown } from '../../domain/figureColumns';

// The page's gutters and the card's padding.
const AROUND_THE_TABLE = 72;
const LABEL_WIDTH = 84;

export interface TableRow {
  label: string;
  cells: Shown[];
  /** The row that stands for everything. Its figures need no further name. */
  whole?: boolean;
}

interface Props {
  label: string;
  corner: string;
  /** `width` is the least that a column needs at the usual text size. */
  columns: readonly { label: string; width: number; strong?: boolean }[];
  rows: readonly TableRow[];
}

/** Where the columns do not fit, as with large text, each row becomes a block of its own. */
function Blocks({ columns, rows }: Props): ReactElement[] {
  return rows.map(({ label, cells }, place) => (
    <View key={place} role="group" aria-label={`${label} figures`} className="gap-1 pb-2">
      <ThemedText weight="strong">{label}</ThemedText>
      <Figures
        figures={cells.map((cell, index) => ({ ...cell, label: columns[index]?.label ?? '' }))}
      />
    </View>
  ));
}

export function FigureTable(props: Props): ReactElement {
  const { label, corner, columns, rows } = props;
  const needed = columns.reduce((sum, { width }) => sum + width, LABEL_WIDTH) * useTextScale();
  if (needed > useWindowDimensions().width - AROUND_THE_TABLE) return <Blocks {...props} />;
  const share = (width: number) => ({ flexGrow: width, flexBasis: 0 });
  return (
    <View role="table" aria-label={label}>
      <View role="row" className="flex-row items-end pb-1">
        {[{ label: corner, width: LABEL_WIDTH }, ...columns].map((column, index) => (
          <ThemedText
            key={column.label}
            role="columnheader"
            size="caption"
            colour="soft"
            className={index > 0 ? 'text-right' : 'text-left'}
            style={share(column.width)}
          >
            {column.label}
          </ThemedText>
        ))}
      </View>
      {rows.map((row, place) => (
        <View key={place} role="row" className="flex-row items-center border-t border-line py-2">
          <ThemedText role="rowheader" size="detail" style={share(LABEL_WIDTH)}>
            {row.label}
          </ThemedText>
          {columns.map((column, index) => {
            const { value = '', unit = '' } = row.cells[index] ?? {};
            // A phone's screen reader knows no tables, so each figure says where it stands.
            const name = `${row.whole ? '' : `${row.label}, `}${column.label}: ${withUnit(value, unit)}`;
            return (
              <View key={column.label} role="cell" style={share(column.width)}>
                <ThemedText
                  role="group"
                  aria-label={name}
                  size="detail"
                  weight={column.strong ? 'strong' : 'regular'}
                  className={`text-right ${value.includes('of') ? 'pl-3' : 'pl-1'}`}
                >
                  {value}
                </ThemedText>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}
