import AddressesScreen from './AddressesScreen';

export const addressScreens = { Addresses: AddressesScreen };
