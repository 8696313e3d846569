import CitiesScreen from './CitiesScreen';
import CityEditorScreen from './CityEditorScreen';

export const cityScreens = { Cities: CitiesScreen, CityEditor: CityEditorScreen };
