import {
  SUGAR_UNITS,
  type Profile,
  type SugarUnit,
  type WeightUnit,
} from '@/features/profiles/domain/profile';
import { roundTo } from '@/shared/utils/numbers';

export const HBA1C_UNITS = { percent: '%', mmolMol: 'mmol/mol' };

/** The units in which numbers are typed and shown. A profile is one. */
export interface Units extends Pick<Profile, 'unitGlucose' | 'unitWeight'> {
  unitHba1c?: keyof typeof HBA1C_UNITS;
  unitCholesterol?: SugarUnit;
}

/** The numbers that meters and laboratories give in either of two units. */
export type UnitSetting = Exclude<keyof Units, 'unitWeight'>;

export function withOtherUnit(units: Units, setting: UnitSetting): Units {
  return setting === 'unitHba1c'
    ? { ...units, unitHba1c: units.unitHba1c === 'mmolMol' ? 'percent' : 'mmolMol' }
    : { ...units, [setting]: units[setting] === 'mmol' ? 'mgdl' : 'mmol' };
}

/** One unit of a number: its limits on entry, and the way to and from the stored unit. */
export interface Scale {
  unit: string;
  min: number;
  max: number;
  /** Decimals shown. */
  decimals: number;
  /** Shows 7.0 instead of 7. */
  keepsZeros?: boolean;
  /** Decimals accepted, where that is more than are shown. */
  typedDecimals?: number;
  toStored(typed: number): number;
  fromStored(stored: number): number;
}

const same = (value: number): number => value;

export function plainScale(unit: string, min: number, max: number, decimals: number = 0): Scale {
  return { unit, min, max, decimals, toStored: same, fromStored: same };
}

const MGDL_PER_MMOL = 18;
const LB_PER_KG = 2.2046;

export const SUGAR_SCALES: Record<SugarUnit, Scale> = {
  mgdl: { ...plainScale(SUGAR_UNITS.mgdl, 20, 600), typedDecimals: 2 },
  // No second decimal: 6.95 would be shown as 7.0 beside the category of 6.9.
  mmol: {
    ...plainScale(SUGAR_UNITS.mmol, 1.1, 33.3, 1),
    keepsZeros: true,
    toStored: (mmol) => roundTo(mmol * MGDL_PER_MMOL, 2),
    fromStored: (mgdl) => mgdl / MGDL_PER_MMOL,
  },
};

export const WEIGHT_SCALES: Record<WeightUnit, Scale> = {
  kg: { ...plainScale('kg', 2, 400, 1), typedDecimals: 2 },
  lb: {
    ...plainScale('lb', 4.4, 881.8, 1),
    typedDecimals: 2,
    toStored: (lb) => roundTo(lb / LB_PER_KG, 4),
    fromStored: (kg) => kg * LB_PER_KG,
  },
};

export const HBA1C_SCALES: Record<keyof typeof HBA1C_UNITS, Scale> = {
  percent: { ...plainScale(HBA1C_UNITS.percent, 3, 20, 1), keepsZeros: true },
  mmolMol: {
    ...plainScale(HBA1C_UNITS.mmolMol, 10, 195),
    // Five decimals hold the formula's result exactly.
    toStored: (mmolMol) => roundTo(0.09148 * mmolMol + 2.152, 5),
    fromStored: (percent) => (percent - 2.152) / 0.09148,
  },
};

type Limits = readonly [min: number, max: number];

/** For cholesterol and triglycerides, which differ in how many mg/dL make one mmol/L. */
export function lipidScales(
  mgdlPerMmol: number,
  mgdl: Limits,
  mmol: Limits,
): Record<SugarUnit, Scale> {
  return {
    mgdl: plainScale(SUGAR_UNITS.mgdl, ...mgdl, 1),
    mmol: {
      ...plainScale(SUGAR_UNITS.mmol, ...mmol, 2),
      // Four decimals hold the product exactly.
      toStored: (typed) => roundTo(typed * mgdlPerMmol, 4),
      fromStored: (stored) => stored / mgdlPerMmol,
    },
  };
}

/** A number that is already in the scale's unit, as text. */
export function formatInUnit(value: number, scale: Scale): string {
  const rounded = roundTo(value, scale.decimals);
  return scale.keepsZeros ? rounded.toFixed(scale.decimals) : String(rounded);
}

/** A stored number as the person sees it, without the unit. */
export const formatStored = (stored: number, scale: Scale): string =>
  formatInUnit(scale.fromStored(stored), scale);

export const withUnit = (text: string, unit: string): string =>
  unit === '%' ? `${text}%` : `${text} ${unit}`.trim();

export const formatWithUnit = (stored: number, scale: Scale): string =>
  withUnit(formatStored(stored, scale), scale.unit);
