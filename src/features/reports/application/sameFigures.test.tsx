import { screen, fireEvent } from '@testing-library/react-native';

import { sensorReadings, unevenReadings } from '@test/chartLogbooks';
import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile } from '@test/logbooks';
import { renderScreen } from '@test/renderScreen';
import { ChartsScreen } from '@/features/charts/ui/screens/ChartsScreen';
import { addDays } from '@/shared/utils/days';

import { rowSentences, typeSentences } from '../domain/report';
import { doctorPageHtml } from './doctorPage';
import { loadReport } from './loadReport';

// The naive side is written out apart from the app's rules, for these targets.
const TODAY = '2026-06-10';
const TARGETS = {
  glucoseFastingMin: 80,
  glucoseFastingMax: 130,
  glucosePostMax: 180,
  sysMax: 135,
  diaMax: 85,
};
const MONTH = { from: addDays(TODAY, -29), to: TODAY };
const BEFORE = { from: addDays(TODAY, -59), to: addDays(TODAY, -30) };

const sum = (numbers) => numbers.reduce((total, value) => total + value, 0);
const round = (value, decimals = 0) => Math.round(value * 10 ** decimals + 1e-7) / 10 ** decimals;
const mean = (readings, key) => {
  const numbers = readings.flatMap(({ values }) => values[key] ?? []);
  return round(sum(numbers) / numbers.length);
};
const commas = (count) => count.toLocaleString('en-GB');

function naiveSugar(readings, top) {
  const numbers = readings.flatMap(({ values }) => values.mgdl ?? []);
  const [below, within] = [
    numbers.filter((mgdl) => mgdl < 80).length,
    numbers.filter((mgdl) => mgdl >= 80 && mgdl <= top).length,
  ];
  return {
    average: mean(readings, 'mgdl'),
    lowest: Math.min(...numbers),
    highest: numbers.length < readings.length ? 'HI' : Math.max(...numbers),
    below,
    above: readings.length - below - within,
    share: `${commas(within)} of ${commas(readings.length)}`,
  };
}

function naivePressure(readings) {
  const within = readings.filter(
    ({ values: { sys, dia } }) => sys >= 90 && sys < 135 && dia >= 60 && dia < 85,
  );
  return {
    average: `${mean(readings, 'sys')}/${mean(readings, 'dia')}`,
    pulse: mean(readings, 'pulse'),
    count: readings.length,
    within: within.length,
  };
}

function naiveInsulin(readings) {
  const days = new Set(readings.map(({ takenAt }) => takenAt.slice(0, 10))).size;
  const total = sum(readings.map(({ values }) => values.units));
  return { average: round(total / days, 1), days, total };
}

describe.each([1, 2])('Charts, Reports and the PDF equal a naive calculation, seed %i', (seed) => {
  const profile = aProfile({ targets: { ...aProfile().targets, ...TARGETS } });
  const readings = [
    ...['glucose', 'bp', 'insulin'].flatMap((type) =>
      unevenReadings({ type, count: 300, days: 70, seed, lastDay: TODAY }),
    ),
    ...sensorReadings({ days: 8, perDay: 96, seed, lastDay: addDays(MONTH.from, 4) }),
  ];
  const during = ({ from, to }, type, test) =>
    readings.filter(
      (one) =>
        one.type === type &&
        one.takenAt.slice(0, 10) >= from &&
        one.takenAt.slice(0, 10) <= to &&
        test(one),
    );
  let logbook, report, paper;

  beforeEach(async () => {
    setNow(`${TODAY}T23:59:00Z`);
    logbook ??= await testLogbook({ profiles: [profile], readings });
    report ??= await loadReport(logbook.db, profile, MONTH);
    paper ??= (await doctorPageHtml(logbook.db, profile, MONTH, {}))
      .replace(/<[^>]*>/g, ' ')
      .replace(/\s+/g, ' ');
  });

  async function open(type) {
    renderScreen(<ChartsScreen type={type} />, logbook);
    fireEvent.press(await screen.findByText('Month'));
    await screen.findAllByText(/the month before/);
    const figures = report.types.find((own) => own.type === type);
    return {
      figures,
      told: (label) =>
        rowSentences(
          figures,
          figures.rows.find((row) => row.label.toLowerCase() === label.toLowerCase()),
        ),
    };
  }
  const expectOnScreen = (...names) =>
    names.forEach((name) =>
      expect(screen.getByLabelText(new RegExp(`^${name}$`, 'i'))).toBeTruthy(),
    );

  test('sugar by context', async () => {
    const { told } = await open('glucose');
    for (const [label, context, top] of [
      ['Fasting', 'fasting', 130],
      ['After meal', 'afterMeal', 179],
      ['Random', undefined, 179],
    ]) {
      const [now, before] = [MONTH, BEFORE].map((range) =>
        naiveSugar(
          during(range, 'glucose', (one) => one.context === context),
          top,
        ),
      );
      expectOnScreen(
        `${label}, Average: ${now.average} mg/dL`,
        `${label}, Lowest: ${now.lowest} mg/dL`,
        `${label}, In target: ${now.share}`,
      );
      const change =
        now.average === before.average
          ? 'the same as'
          : `${now.average < before.average ? 'down' : 'up'} from ${before.average} mg/dL`;
      expect(screen.getByText(`${label}: the average is ${change} the month before.`)).toBeTruthy();
      expect(told(label)).toBe(
        `Your average was ${now.average} mg/dL, ${change} the month before. ${now.share} readings were within your target.`,
      );
      expect(paper).toContain(
        [
          label,
          `80–${top}`,
          ...Object.values(now),
          before.average,
          before.below,
          before.share,
        ].join(' '),
      );
    }
  });

  test('pressure by time of day', async () => {
    const { told, figures } = await open('bp');
    for (const [label, fits] of [
      ['Morning', (hour) => hour >= 4 && hour < 12],
      ['Evening', (hour) => hour < 4 || hour >= 17],
    ]) {
      const [now, before] = [MONTH, BEFORE].map((range) =>
        naivePressure(during(range, 'bp', ({ takenAt }) => fits(Number(takenAt.slice(11, 13))))),
      );
      expectOnScreen(
        `${label}, Average: ${now.average} mmHg`,
        `${label}, Pulse: ${now.pulse} bpm`,
        `${label}, Readings: ${now.count}`,
      );
      expect(told(label)).toMatch(
        new RegExp(
          `^Your average was ${now.average}, .* ${before.average} the month before. You logged ${now.count} readings at this time of day.$`,
        ),
      );
      expect(paper).toMatch(
        new RegExp(
          `${label} ${now.average} ${now.pulse} \\S+ \\S+ ${now.within} of ${now.count} ${before.average} ${before.pulse} ${before.within} of ${before.count} `,
        ),
      );
    }
    const all = naivePressure(during(MONTH, 'bp', () => true));
    expectOnScreen(`Average: ${all.average} mmHg`);
    expect(typeSentences(figures)).toContain(
      `${all.within} of ${all.count} readings were within your target.`,
    );
  });

  test('insulin by kind', async () => {
    const { told, figures } = await open('insulin');
    for (const kind of ['lantus', 'novorapid']) {
      const { average, days, total } = naiveInsulin(
        during(MONTH, 'insulin', ({ values }) => values.kind.toLowerCase() === kind),
      );
      expectOnScreen(`${kind}, Daily average: ${average} units`, `${kind}, Total: ${total} units`);
      expect(told(kind)).toMatch(
        new RegExp(
          `^Your average was ${average} units a day.* That is ${total} units in all, on ${days} days.$`,
        ),
      );
      expect(paper.toLowerCase()).toContain(
        `${kind} : ${average} units a day on ${days} days, ${total} units in all`,
      );
    }
    const all = naiveInsulin(during(MONTH, 'insulin', () => true));
    expectOnScreen(`Daily average: ${all.average} units`);
    expect(typeSentences(figures)[0]).toBe(
      `You logged insulin on ${all.days} days, with an average of ${all.average} units a day.`,
    );
    expect(paper).toContain(`Insulin ${all.average} units a day on ${all.days} days.`);
  });
});
