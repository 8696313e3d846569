/** Saves a card that the fake gateway accepts, by submitting its hosted page. */
async function saveCard(customer) {
  const type = 'card';
  const { url, setupToken } = await customer.api.post('/payment-setups', {
    type,
    returnUrl: 'ataba://payment-setup',
  });
  await fetch(url, { method: 'POST', body: new URLSearchParams({ lastDigits: '4242' }), redirect: 'manual' });
  return customer.api.post('/payment-methods', { type, setupToken });
}

module.exports = { saveCard };
