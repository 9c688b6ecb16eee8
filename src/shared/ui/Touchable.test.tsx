import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

const FOOTER = [20, 776, 350, 56];
let pressed;
let now = 0;

const controls = (...names) => (
  <>
    {names.map((name) => (
      <Touchable key={name} aria-label={name} onPress={() => pressed.push(name)} />
    ))}
  </>
);

/** A touch of 120 ms that begins `gap` after the last one ended. */
function tap(name, { gap, at: [pageX, pageY] = [195, 804], box = FOOTER }) {
  const [left, top, width, height] = box;
  const event = (timestamp) => ({
    nativeEvent: { pageX, pageY, timestamp },
    currentTarget: { measure: (report) => report(0, 0, width, height, left, top) },
  });
  fireEvent(screen.getByLabelText(name), 'pressIn', event((now += gap)));
  fireEvent.press(screen.getByLabelText(name), event((now += 120)));
}

beforeEach(() => {
  pressed = [];
  now += 60_000;
});

test.each([50, 150, 250, 400])('a second tap after %d ms misses what came beneath it', (gap) => {
  render(controls('Save', 'Add reading'));
  tap('Save', { gap: 0 });
  tap('Add reading', { gap, at: [205, 795] });
  expect(pressed).toEqual(['Save']);
  tap('Add reading', { gap: 400 });
  expect(pressed).toEqual(['Save', 'Add reading']);
});

test('quick taps on one control, or across the edge to its neighbour, all count', () => {
  render(controls('1', '2'));
  const one = { gap: 50, at: [98, 50], box: [0, 0, 100, 100] };
  tap('1', one);
  tap('1', one);
  tap('2', { gap: 50, at: [102, 50], box: [100, 0, 100, 100] });
  expect(pressed).toEqual(['1', '1', '2']);
});

test('a quick tap elsewhere counts, and so does a press without a touch', () => {
  render(controls('Save', 'Add reading', 'Home'));
  tap('Save', { gap: 0 });
  fireEvent.press(screen.getByLabelText('Add reading'));
  tap('Home', { gap: 50, at: [50, 804] });
  expect(pressed).toEqual(['Save', 'Add reading', 'Home']);
});

test('a button that changes its name is another control', () => {
  const button = (name) => <Touchable aria-label={name} onPress={() => pressed.push(name)} />;
  render(button('Pause'));
  tap('Pause', { gap: 0 });
  screen.rerender(button('Resume'));
  tap('Resume', { gap: 100 });
  expect(pressed).toEqual(['Pause']);
});
