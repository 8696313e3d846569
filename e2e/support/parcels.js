const DROPOFF_ADDRESS = { label: 'Office', line: '9 Tahrir St, Dokki', lat: 30.0385, lng: 31.2119 };

/** Sends a small cash parcel from the customer's address. */
async function placeParcel(customer) {
  const dropoffAddress = await customer.api.post('/addresses', DROPOFF_ADDRESS);
  const route = { pickupAddressId: customer.address.id, dropoffAddressId: dropoffAddress.id, size: 'small' };
  const { total } = await customer.api.post('/parcels/quote', route);
  return customer.api.post('/parcels', {
    ...route,
    description: 'Signed contract',
    recipientName: 'Omar Said',
    recipientPhone: '+201223456789',
    payMethod: 'cash',
    expectedTotal: total,
  });
}

module.exports = { placeParcel };
