import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AddReadingScreen } from '@/features/readings/ui/screens/ReadingFormScreens';

import { renderScreen } from './renderScreen';

const Stack = createNativeStackNavigator();
let navigation;

export const currentRequest = () => navigation.getState().routes.at(-1).params;

function Home() {
  // eslint-disable-next-line react-hooks/globals -- the test opens the form as a reminder would
  navigation = useNavigation();
  return null;
}
const Add = ({ route }) => <AddReadingScreen {...route.params} />;

export function startApp(logbook) {
  renderScreen(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={Home} />
      <Stack.Screen name="AddReading" component={Add} />
    </Stack.Navigator>,
    logbook,
  );
}

// Read from the tree as it is drawn, which is much quicker than the library's queries.
const flatten = (node) =>
  typeof node === 'string' ? [] : [node, ...(node.children ?? []).flatMap(flatten)];
export const drawn = () => [screen.toJSON() ?? []].flat().flatMap(flatten);
export const nameOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];
export const find = (name) => drawn().find((node) => nameOf(node) === name);
export const box = (name) =>
  drawn().find((node) => node.type === 'TextInput' && nameOf(node) === name);
export const lit = (role) =>
  drawn()
    .filter(({ props }) => props.role === role && props.accessibilityState?.checked)
    .map(nameOf);
const wordsIn = (node) =>
  typeof node === 'string' ? node : (node.children ?? []).map(wordsIn).join('');
export const words = () => [screen.toJSON() ?? []].flat().map(wordsIn).join(' ');

export const rest = () => act(() => new Promise((resolve) => setTimeout(resolve, 5)));
export const until = (condition) =>
  waitFor(() => expect(condition()).toBeTruthy(), { timeout: 30_000, interval: 5 });
export const isSaving = () => find('Save')?.props.accessibilityState.busy;

export async function press(name) {
  const [control] = screen.queryAllByLabelText(name).filter(({ type }) => type !== 'TextInput');
  if (control) await act(async () => void fireEvent.press(control));
}
export const type = (name, text) => act(async () => box(name)?.props.onChangeText(text));

export async function open(request?) {
  await act(async () => navigation.navigate('AddReading', request));
  await until(() => find('Save'));
  await rest();
}
