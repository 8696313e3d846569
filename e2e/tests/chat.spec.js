const { openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { placeParcel } = require('../support/parcels');
const { acceptOffer, createCustomer, createRider } = require('../support/scenario');

test('acceptance 8: a message sent offline is pending, then reaches the rider', async ({ openApp }) => {
  const [customer, rider] = [await createCustomer(), await createRider()];
  await acceptOffer(rider, await placeParcel(customer));
  const riderPage = await openApp({ account: rider, point: rider.point });
  await openTab(riderPage, 'Active job');
  const customerPage = await openApp({ account: customer });
  await customerPage.getByRole('button', { name: /Karim/ }).click();
  await customerPage.getByRole('button', { name: 'Chat' }).click();

  await customerPage.context().setOffline(true);
  await customerPage.getByRole('textbox', { name: 'Write a message' }).fill('Use the side gate');
  await customerPage.getByRole('button', { name: 'Send' }).click();
  await expect(customerPage.getByText('Waiting to send')).toBeVisible();

  await customerPage.context().setOffline(false);
  await expect(customerPage.getByRole('img', { name: 'Message delivered' })).toBeVisible();
  await riderPage.getByRole('button', { name: 'Chat · 1 unread message' }).click();
  await expect(riderPage.getByText('Use the side gate').first()).toBeVisible();
  await expect(customerPage.getByRole('img', { name: 'Message read' })).toBeVisible();
});
