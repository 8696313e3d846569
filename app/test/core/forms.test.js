import { screen, userEvent } from '@testing-library/react-native';

import Button from '../../src/components/controls/Button';
import FormField from '../../src/components/forms/FormField';
import Sheet from '../../src/components/overlays/Sheet';
import { useUpdateAccount } from '../../src/hooks/account/useAccount';
import { useApiForm } from '../../src/hooks/forms/useApiForm';
import { buildUser } from '../support/fixtures';
import { buildRefusal } from '../support/inMemoryServer';
import { renderScreen, server } from '../support/render';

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

beforeEach(() => renderScreen(NameSheet, { user: buildUser() }));

test('a field applies the rule from the OpenAPI file', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('a field that the server refuses shows an error and keeps its text', async () => {
  server.setRoutes({
    'PATCH /me': buildRefusal('validation_failed', { fields: { name: ['invalid'] } }, 422),
  });
  await userEvent.paste(screen.getByLabelText('Name'), 'Salma');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Check this value')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Salma');
});

test('closing a sheet with typed text asks first', async () => {
  await userEvent.paste(screen.getByLabelText('Name'), 'Salma');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
