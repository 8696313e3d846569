import { act, screen } from '@testing-library/react-native';

import Button from '../../src/components/controls/Button';
import FormField from '../../src/components/forms/FormField';
import Sheet from '../../src/components/overlays/Sheet';
import { useUpdateAccount } from '../../src/hooks/account/useAccount';
import { useApiForm } from '../../src/hooks/forms/useApiForm';
import { useSettingsStore } from '../../src/state/settingsStore';
import { buildUser } from '../support/fixtures';
import { buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton } from '../support/interactions';
import { advanceTime, renderScreen, server } from '../support/render';

function NameSheet() {
  const form = useApiForm({ schemaName: 'UserUpdate', defaultValues: { name: '' } });
  const updateAccount = useUpdateAccount();
  return (
    <Sheet title="Profile" hasUnsavedChanges={form.hasUnsavedChanges} onClose={jest.fn()}>
      <FormField form={form} name="name" label="Name" />
      <Button label="Save" onPress={form.createSubmitHandler(updateAccount.mutateAsync)} />
    </Sheet>
  );
}

async function switchToArabic() {
  await act(() => useSettingsStore.setState({ language: 'ar' }));
  await advanceTime(0);
}

async function submitRefusedName() {
  server.setRoutes({
    'PATCH /me': buildRefusal('validation_failed', { fields: { name: ['invalid'] } }, 422),
  });
  await enterText('Name', 'Salma');
  await pressButton('Save');
}

beforeEach(() => renderScreen(NameSheet, { user: buildUser() }));

test('a field applies the rule from the OpenAPI file', async () => {
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('a field that the server refuses shows an error and keeps its text', async () => {
  await submitRefusedName();

  expect(await screen.findByText('Check this value')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Salma');
});

test('closing a sheet with typed text asks first', async () => {
  await enterText('Name', 'Salma');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a rule violation follows a language switch', async () => {
  await pressButton('Save');

  await switchToArabic();

  expect(screen.getByText('هذا الحقل مطلوب')).toBeOnTheScreen();
});

test('a server refusal follows a language switch', async () => {
  await submitRefusedName();

  await switchToArabic();

  expect(screen.getByText('راجع هذه القيمة')).toBeOnTheScreen();
});

test('typed text keeps its own direction and the alignment of the screen', async () => {
  await switchToArabic();

  await enterText('Name', '14 Brazil St');

  expect(screen.getByLabelText('Name')).toHaveStyle({ writingDirection: undefined, textAlign: 'right' });
});
