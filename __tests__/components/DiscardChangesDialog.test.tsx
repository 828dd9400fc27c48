import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import { DiscardChangesDialog } from '../../src/components/DiscardChangesDialog';

const Stack = createNativeStackNavigator();
const DIALOG_TITLE = 'Discard what you typed?';

function BlankScreen() {
  return <View />;
}

function FormScreen() {
  return <DiscardChangesDialog hasChanges />;
}

function renderStack(...routeNames) {
  const navigation = createNavigationContainerRef<any>();
  const routes = routeNames.map(name => ({ name }));
  render(
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={BlankScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
        <Stack.Screen name="Detail" component={BlankScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigation;
}

test('returns to a covered form to ask before it is removed', async () => {
  const navigation = renderStack('Home', 'Form', 'Detail');

  await act(async () => navigation.dispatch(StackActions.popTo('Home')));

  expect(navigation.getCurrentRoute()?.name).toBe('Form');
  expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
});

test('completes the blocked action on Discard', async () => {
  const navigation = renderStack('Home', 'Form', 'Detail');
  await act(async () => navigation.dispatch(StackActions.popTo('Home')));

  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Home');
});

test('hides the dialog while another screen covers the form', async () => {
  const navigation = renderStack('Home', 'Form');
  await act(async () => navigation.goBack());

  await act(async () => navigation.navigate('Detail'));

  expect(
    screen.queryByText(DIALOG_TITLE, { includeHiddenElements: true }),
  ).toBeNull();
});
