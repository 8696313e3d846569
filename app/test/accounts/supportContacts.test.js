import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import ApplicationStatusScreen from '../../src/screens/shared/application/ApplicationStatusScreen';
import { buildConfig, buildUser } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { renderScreen, server } from '../support/render';

function renderSuspension(contacts) {
  server.setRoutes({ 'GET /config': buildConfig(contacts) });
  return renderScreen(ApplicationStatusScreen, {
    user: buildUser({ role: 'rider', approvalStatus: 'suspended' }),
  });
}

test.each([
  [{ supportPhone: '+12025550123' }, /^Call support/, 'tel:+12025550123'],
  [{ supportEmail: 'help@example.org' }, /^E-mail support/, 'mailto:help@example.org'],
])('a suspended user can reach support at %j', async (contacts, buttonName, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderSuspension(contacts);

  await pressButton(buttonName);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('no support section is shown if the server has no contact', async () => {
  await renderSuspension({});

  expect(screen.queryByText('Need help?')).toBeNull();
});
