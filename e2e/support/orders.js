const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

const openOrdersTab = (page) => page.getByRole('tab', { name: 'Orders' }).click();

/** Opens Tracking for the customer's order that is due first. */
async function openTracking(page) {
  await openOrdersTab(page);
  await getButton(page, /^Track order/)
    .first()
    .click();
}

module.exports = { getButton, openOrdersTab, openTracking };
