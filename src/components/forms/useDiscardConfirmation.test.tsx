import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { SnackbarProvider } from '@/components/feedback/SnackbarProvider';
import { StackScreen } from '@/components/screens/StackScreen';
import { pressButton } from '@test/screens/formActions';
import { renderComponent } from '@test/screens/renderComponent';

import { useDiscardConfirmation } from './useDiscardConfirmation';

const Stack = createNativeStackNavigator();

function FormScreen({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const { discardDialog, allowNavigation } = useDiscardConfirmation(isDirty);

  function saveForm() {
    allowNavigation();
    navigation.goBack();
  }

  return (
    <StackScreen title="Edit site">
      <PillButton label="Save" onPress={saveForm} />
      {discardDialog}
    </StackScreen>
  );
}

function renderForm({ isDirty }: { isDirty: boolean }) {
  return renderComponent(
    <SnackbarProvider>
      <NavigationContainer
        initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Form">
            {() => <FormScreen isDirty={isDirty} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </SnackbarProvider>,
  );
}

it('leaves an unchanged form without asking', async () => {
  await renderForm({ isDirty: false });

  await pressButton('Back');

  expect(screen.queryByText('Edit site')).toBeNull();
});

it('stays on a changed form after "Keep editing"', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Edit site')).toBeOnTheScreen();
});

it('leaves a changed form after "Discard"', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByText('Edit site')).toBeNull();
});

it('leaves a saved form without asking', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Save');

  expect(screen.queryByText('Edit site')).toBeNull();
});
