import AddressesScreen from './AddressesScreen';
import CityPickerScreen from './CityPickerScreen';

export const addressScreens = { Addresses: AddressesScreen, CityPicker: CityPickerScreen };
