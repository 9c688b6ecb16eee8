import { execFileSync } from 'node:child_process';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigateFor';
import { PAGE_PATHS, TAB_PATHS } from '@/app/routes';
import articles from '@/features/learn/infrastructure/articles.json';
import { medicineTable } from '@/features/medicines/infrastructure/medicineTable';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { commit } from '@/shared/db/commit';
import { openLogbook } from '@/shared/db/openLogbook';
import { queryClient } from '@/shared/hooks/queryClient';
import { PALETTES, SHADOWS } from '@/shared/ui/theme/tokens';
import { localDay } from '@/shared/utils/days';

import { aReading, daysAgo } from './logbooks';
import { aMedicine } from './medicines';

jest.mock('@/app/global.css', () => ({}));
// Jest cannot run `import()`.
jest.mock('@/app/useWiring', () => ({ useWiring: () => jest.requireActual('@/app/wiring') }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-notifications', () => jest.requireActual('./stand-ins/expo-notifications'));
jest.mock('react-native-ble-plx', () => jest.requireActual('./stand-ins/react-native-ble-plx'));
jest.mock('react-native-health-connect', () =>
  jest.requireActual('./stand-ins/react-native-health-connect'),
);
jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('./stand-ins/react-native-healthkit'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
// Without sizes a list draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(600),
    measureFirstChildLayout: sized(600),
    measureItemLayout: sized(100),
  };
});

const PATIENCE = { timeout: 30_000 };

/** Compiles the classes for this platform, as Metro does. */
function loadStyles() {
  const css = execFileSync(
    process.execPath,
    ['node_modules/tailwindcss/lib/cli.js', '--input', 'src/app/global.css'],
    { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
  );
  injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: false }));
}

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENCE));
const hosts = () => screen.root.findAll((node) => typeof node.type === 'string');
const type = (label, text) =>
  waitFor(() => {
    const field = screen.getAllByLabelText(label).find((node) => node.type === 'TextInput');
    fireEvent.changeText(field, text);
  }, PATIENCE);
const styles = () => hosts().map(({ props }) => StyleSheet.flatten(props.style) ?? {});

async function settle() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), PATIENCE);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0), PATIENCE);
}

/** A chart is drawn once it knows its width. */
function measurePlots() {
  for (const plot of screen.queryAllByTestId('plot')) {
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 340, height: 220 } } });
  }
}

/** A browser shows text that is outside a Text. A phone drops it or crashes. */
function looseText(node, inText = false) {
  if (typeof node === 'string') return inText || node === '' ? [] : [node];
  return node.children.flatMap((child) => looseText(child, inText || node.type === 'Text'));
}

async function fillLogbook() {
  const db = await openLogbook();
  const { id, profileId } = await db.selectFrom('readings').selectAll().executeTakeFirstOrThrow();
  const medicine = aMedicine({ profileId });
  const readings = [1, 2, 3].map((days) =>
    aReading({ profileId, takenAt: daysAgo(days), note: 'After a walk', tags: ['walk'] }),
  );
  await act(() =>
    commit(db, async (trx) => {
      await readingTable.put(trx, readings);
      await medicineTable.put(trx, [medicine]);
    }),
  );
  return {
    EditReading: { id },
    Medicine: { id: medicine.id },
    Doses: { day: localDay() },
    Article: { id: articles[0].id },
  };
}

test(`the whole app starts, saves a reading and opens every screen on ${Platform.OS}`, async () => {
  loadStyles();
  queryClient.setDefaultOptions({
    queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  });
  render(<App />);

  await press('Accept');
  await type('Profile name', 'Asha');
  await press('Continue');
  await screen.findByText('Which units do you use?', {}, PATIENCE);
  await press('Continue');
  await press('Skip');
  await press('Add reading');
  await type('Blood sugar', '126');
  await press('Save');
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Home'), PATIENCE);
  await screen.findAllByText(/126/, {}, PATIENCE);
  expect(styles()).toContainEqual(
    expect.objectContaining({ backgroundColor: PALETTES.light.card, boxShadow: SHADOWS.low }),
  );

  const params = await fillLogbook();
  for (const name of [...Object.keys(TAB_PATHS), ...Object.keys(PAGE_PATHS)]) {
    await act(async () => navigationRef.navigate(name, params[name]));
    await settle();
    measurePlots();
    expect({
      route: navigationRef.getCurrentRoute().name,
      crashed: screen.queryByText('This screen could not be shown') !== null,
      failed: screen.queryByText('Try again') !== null,
      looseText: looseText(screen.root),
      // On Android an elevated view covers its later siblings.
      elevated: styles().filter((style) => style.elevation),
      neverWraps: styles().filter((style) => style.flexBasis > 0 && style.flexShrink),
    }).toEqual({
      route: name,
      crashed: false,
      failed: false,
      looseText: [],
      elevated: [],
      neverWraps: [],
    });
    if (navigationRef.canGoBack()) await act(async () => navigationRef.goBack());
  }
}, 240_000);
