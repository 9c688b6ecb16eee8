import type { Targets } from '@/features/profiles/domain/targets';
import { KINDS } from '@/features/readings/domain/kinds';
import type { TargetBand } from '@/features/readings/domain/kinds/kind';
import { describeSugarTarget } from '@/features/readings/domain/kinds/sugar';
import { CONTEXTS, type ReadingType, type SugarTiming } from '@/features/readings/domain/reading';
import { formatStored, withUnit, type Scale, type Units } from '@/features/readings/domain/scale';
import { describeTiming, mainScale } from '@/features/readings/domain/wording';

export interface ChartTargets {
  /** To shade, in the stored unit. Each is right for every point of its line. */
  bands: TargetBand[];
  /** To draw as lines: the bands' edges, or where readings have different targets, all their edges. */
  limits: number[];
  /** The targets in words. */
  captions: string[];
}

const edgesOf = (bands: readonly TargetBand[]): number[] => [
  ...new Set(bands.flatMap(({ low, high }) => [low ?? [], high ?? []].flat())),
];

function describeBands(bands: readonly TargetBand[], scale: Scale): string {
  const [low, high] = (['low', 'high'] as const).map((edge) =>
    bands
      .flatMap((band) => band[edge] ?? [])
      .map((stored) => formatStored(stored, scale))
      .join('/'),
  );
  if (bands.length > 1) return withUnit(`below ${high}`, scale.unit);
  if (!high) return `${withUnit(low ?? '', scale.unit)} or more`;
  return withUnit(low ? `${low}–${high}` : `below ${high}`, scale.unit);
}

/** Only the two-hour reading can have a target apart from its context's. */
function ownTiming({ context = 'random', hoursAfter }: SugarTiming, targets: Targets): SugarTiming {
  const apart = hoursAfter === 2 && targets.glucoseTwoHourMax !== undefined;
  return { context, hoursAfter: apart ? hoursAfter : undefined };
}

function sugarTargets(
  targets: Targets,
  units: Units,
  timings: readonly SugarTiming[],
): ChartTargets {
  const order = Object.keys(CONTEXTS);
  const rank = ({ context = 'random', hoursAfter }: SugarTiming): number =>
    order.indexOf(context) + (hoursAfter ? 0.5 : 0);
  const inUse = new Map<string, { names: Set<string | undefined>; bands: TargetBand[] }>();
  for (const timing of timings
    .map((each) => ownTiming(each, targets))
    .sort((a, b) => rank(a) - rank(b))) {
    const words = describeSugarTarget(targets, units, timing);
    const target = inUse.get(words) ?? {
      names: new Set(),
      bands: KINDS.glucose.targetBands?.(targets, timing) ?? [],
    };
    target.names.add(describeTiming(timing));
    inUse.set(words, target);
  }
  const shared = inUse.size === 1;
  const bands = [...inUse.values()].flatMap((target) => target.bands);
  return {
    bands: shared ? bands : [],
    limits: edgesOf(bands),
    captions: [...inUse].map(
      ([words, { names }]) => `${shared ? 'Your target' : [...names].join(', ')}: ${words}`,
    ),
  };
}

/** What to draw behind one type's points. `timings` are those of the sugar readings shown. */
export function targetsInUse(
  type: ReadingType,
  targets: Targets,
  units: Units,
  timings: readonly SugarTiming[],
): ChartTargets {
  if (type === 'glucose') return sugarTargets(targets, units, timings);
  const bands = KINDS[type].targetBands?.(targets, {}) ?? [];
  return {
    bands,
    limits: edgesOf(bands),
    captions: bands.length > 0 ? [`Target: ${describeBands(bands, mainScale(type, units))}`] : [],
  };
}
