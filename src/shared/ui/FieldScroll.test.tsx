import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView, TextInput } from 'react-native';

import { FieldScroll } from './FieldScroll';

test.each([
  ['under the keyboard is brought above it', { top: 500, height: 80 }, [[{ y: 296 }]]],
  ['taller than the room left shows its start', { top: 500, height: 400 }, [[{ y: 500 }]]],
  ['in sight stays where it is', { top: 200, height: 80 }, []],
])('on iOS a field %s', (_, { top, height }, scrolls) => {
  const measureLayout = (_content, report) => report(0, top, 300, height);
  TextInput.State = { currentlyFocusedInput: () => ({ measureLayout }) };
  const ref = createRef();
  render(<FieldScroll ref={ref} className="" />);
  ref.current.scrollTo.mockClear();

  const view = screen.UNSAFE_getByType(ScrollView);
  fireEvent.scroll(view, { nativeEvent: { contentOffset: { y: 100 } } });
  fireEvent(view, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(ref.current.scrollTo.mock.calls).toEqual(scrolls);
});
