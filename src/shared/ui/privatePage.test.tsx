import { act, render, screen } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Modal, Platform } from 'react-native';

import { Overlay } from './Overlay';
import { PrivatePage } from './privatePage';

const mockRecents = { setShown: jest.fn() };

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => mockRecents,
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

function callsSinceLast() {
  const calls = Object.entries({ ...ScreenCapture, ...mockRecents }).flatMap(([name, native]) =>
    (native.mock?.calls ?? []).map((values) => [name, ...values].join(' ')),
  );
  jest.clearAllMocks();
  return calls;
}

it.each([
  ['ios', 27, 'enableAppSwitcherProtectionAsync 1', 'disableAppSwitcherProtectionAsync'],
  ['android', 33, 'setShown false', 'setShown true'],
  ['android', 32, 'preventScreenCaptureAsync', 'allowScreenCaptureAsync'],
])('on %s %d hides the app until the last private page has gone', (OS, version, hide, show) => {
  const system = jest.replaceProperty(Platform, 'OS', OS);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const pages = (...keys) => (
    <>
      {keys.map((key) => (
        <PrivatePage key={key} />
      ))}
    </>
  );
  render(pages('logbook', 'recovery code'));
  screen.rerender(pages('logbook'));
  expect(callsSinceLast()).toEqual([hide]);
  screen.rerender(pages());
  expect(callsSinceLast()).toEqual([show]);
  system.restore();
});

it.each([true, false])('covers an open sheet while the app is away (private: %s)', (isPrivate) => {
  render(
    <>
      {isPrivate && <PrivatePage />}
      <Overlay title="Delete 187 mg/dL?" onClose={() => {}} />
    </>,
  );
  const covers = () =>
    screen
      .UNSAFE_getByType(Modal)
      .findAll(({ type, props }) => type === 'Feather' && props.name === 'lock');
  expect(covers()).toHaveLength(0);
  AppState.currentState = 'inactive';
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('inactive')));
  expect(covers()).toHaveLength(isPrivate ? 1 : 0);
  AppState.currentState = 'active';
});
