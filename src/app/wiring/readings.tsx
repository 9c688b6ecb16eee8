import { FoodPicker } from '@/features/learn/ui/components/FoodPicker';
import {
  AddReadingScreen,
  EditReadingScreen,
} from '@/features/readings/ui/screens/ReadingFormScreens';

import type { Wiring } from './wiring';

export const readings: Wiring = {
  screens: {
    AddReading: (prefill) => <AddReadingScreen prefill={prefill} FoodPicker={FoodPicker} />,
    EditReading: ({ id }) => <EditReadingScreen id={id} FoodPicker={FoodPicker} />,
  },
};
