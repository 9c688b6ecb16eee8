import { execFileSync } from 'node:child_process';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { navigationRef } from '@/app/navigateFor';
import { PAGE_PATHS, TAB_PATHS } from '@/app/routes';
import articles from '@/features/learn/infrastructure/articles.json';
import { medicineTable } from '@/features/medicines/infrastructure/medicineTable';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { commit } from '@/shared/db/commit';
import { logbook as db } from '@/features/records/infrastructure/logbook';
import { queryClient } from '@/shared/hooks/queryClient';
import { PALETTES, SHADOWS } from '@/shared/ui/theme/tokens';
import { useThemeChoice } from '@/shared/ui/theme/useTheme';
import { localDay } from '@/shared/utils/days';

import { aReading, daysAgo } from './logbooks';
import { aMedicine } from './medicines';
import { system } from './stand-ins/expo-notifications';

jest.mock('@/app/global.css', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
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

/** Compiles the classes for this platform, as Metro does. */
function loadStyles() {
  const css = execFileSync(
    process.execPath,
    ['node_modules/tailwindcss/lib/cli.js', '--input', 'src/app/global.css'],
    { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
  );
  injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: false }));
}

const flatten = (node) =>
  typeof node === 'string' ? [] : [node, ...(node.children ?? []).flatMap(flatten)];
/** What React Native would be asked to draw. */
const hosts = () => [screen.toJSON() ?? []].flat().flatMap(flatten);
const styles = () => hosts().map(({ props }) => StyleSheet.flatten(props.style) ?? {});
const wordsIn = (node) => (node.children ?? []).filter((child) => typeof child === 'string');
const words = () => hosts().flatMap(wordsIn).join(' ');
const labelled = (label) => hosts().filter(({ props }) => props.accessibilityLabel === label);
const shown = (text) => waitFor(() => expect(words()).toContain(text));

async function press(name) {
  await waitFor(() => expect(labelled(name)).not.toHaveLength(0));
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
}

async function type(label, text) {
  const field = () => screen.queryAllByLabelText(label).find((node) => node.type === 'TextInput');
  await waitFor(() => expect(field()).toBeDefined());
  fireEvent.changeText(field(), text);
}

async function settle() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // This leaves out hidden screens, where a late card waits to load until it is shown.
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
}

/** A chart is drawn once it knows its width. */
function measurePlots() {
  for (const plot of screen.getAllByTestId('chart')) {
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 340, height: 220 } } });
  }
}

async function fillLogbook() {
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
  jest.requireActual('../index');
  // A reminder that falls due before anything is drawn is shown too.
  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);

  await press('Accept');
  await type('Profile name', 'Asha');
  await press('Continue');
  await shown('Which units do you use?');
  await press('Continue');
  await press('Skip');
  await press('Add reading');
  await type('Blood sugar', '126');
  await press('Save');
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Home'));
  await shown('126');
  expect(styles()).toContainEqual(
    expect.objectContaining({ backgroundColor: PALETTES.light.card, boxShadow: SHADOWS.low }),
  );
  await act(async () => void useThemeChoice.setState({ choice: 'dark' }));
  const grounds = styles().map((style) => style.backgroundColor);
  expect(grounds).toContain(PALETTES.dark.card);
  expect(grounds).not.toContain(PALETTES.light.card);

  const params = await fillLogbook();
  for (const name of [...Object.keys(TAB_PATHS), ...Object.keys(PAGE_PATHS)]) {
    await act(async () => navigationRef.navigate(name, params[name]));
    await settle();
    if (name === 'Charts') measurePlots();
    expect({
      route: navigationRef.getCurrentRoute().name,
      crashed: words().includes('This screen could not be shown'),
      failed: labelled('Try again').length > 0,
      // A browser shows text that is outside a Text. A phone drops it.
      looseText: hosts()
        .filter(({ type }) => type !== 'Text')
        .flatMap(wordsIn)
        .filter(Boolean),
      // On Android an elevated view covers its later siblings.
      elevated: styles().filter((style) => style.elevation),
      // Yoga ignores the basis of a lone child that also shrinks.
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
});
