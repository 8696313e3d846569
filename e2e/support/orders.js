const { getExactButton, openTab } = require('./controls');

/** Opens Tracking for the customer's order that is due first. */
async function openTracking(page) {
  await openTab(page, 'Orders');
  await getExactButton(page, /^Track order/)
    .first()
    .click();
}

module.exports = { openTracking };
