import { fireEvent, render, screen } from '@testing-library/react-native';

import { MAX_PORTIONS } from '../../domain/food';
import { FoodPicker } from './FoodPicker';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function open(foodIds) {
  const onChange = jest.fn();
  render(<FoodPicker foodIds={foodIds} onChange={onChange} />);
  return onChange;
}

test('a food found by another name joins the meal, and an unknown one stays', () => {
  const onChange = open(['from-elsewhere', 'dal']);
  press('Add foods');
  fireEvent.changeText(screen.getByLabelText('Search foods'), 'roti');
  press('Add a portion of Chapati');
  expect(onChange).toHaveBeenCalledWith(['from-elsewhere', 'dal', 'chapati']);
});

test('a portion can be taken out again', () => {
  const onChange = open(['idli']);
  press('Remove a portion of Idli');
  expect(onChange).toHaveBeenCalledWith([]);
});

test('a full meal takes no more portions', () => {
  const onChange = open(Array(MAX_PORTIONS).fill('date'));
  press('Add a portion of Date');
  expect(onChange).not.toHaveBeenCalled();
});
