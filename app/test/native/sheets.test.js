import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import Button from '../../src/components/controls/Button';
import Sheet from '../../src/components/overlays/Sheet';
import { pressButton } from '../support/interactions';
import { advanceTime, renderScreen } from '../support/render';

const Stack = createNativeStackNavigator();

const listModals = () => screen.container.queryAll((element) => element.type === 'Modal');

async function pressBackButton() {
  await act(async () => listModals()[0].props.onRequestClose());
  await advanceTime(1000);
}

function NavigatingSheet() {
  const navigation = useNavigation();
  return (
    <Sheet title="Options">
      <Button label="Next" onPress={() => navigation.navigate('Next')} />
    </Sheet>
  );
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a nested sheet opens a second Modal only on Android', async () => {
  await renderScreen(() => (
    <Sheet title="Outer">
      <Sheet title="Inner" />
    </Sheet>
  ));

  expect(screen.getByText('Inner')).toBeOnTheScreen();
  expect(listModals()).toHaveLength(Platform.select({ ios: 1, android: 2 }));
});

test('opening a sheet dismisses the keyboard', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'dismiss');

  await renderScreen(() => <Sheet title="Options" />);

  expect(Keyboard.dismiss).toHaveBeenCalled();
});

test('a sheet has no window while another screen covers its own', async () => {
  await renderScreen(() => (
    <Stack.Navigator>
      <Stack.Screen name="First" component={NavigatingSheet} />
      <Stack.Screen name="Next">{() => null}</Stack.Screen>
    </Stack.Navigator>
  ));

  await pressButton('Next');

  expect(listModals()).toHaveLength(0);
});

test('the back button closes a sheet', async () => {
  const onClose = jest.fn();
  await renderScreen(() => <Sheet title="Options" onClose={onClose} />);

  await pressBackButton();

  expect(onClose).toHaveBeenCalled();
});

test('the back button cancels a dialog and keeps the sheet below it', async () => {
  const onClose = jest.fn();
  await renderScreen(() => <Sheet hasUnsavedChanges title="Options" onClose={onClose} />);
  await pressButton('Close');

  await pressBackButton();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});
