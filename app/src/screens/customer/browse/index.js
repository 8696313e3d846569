import FavoritesScreen from './FavoritesScreen';
import HomeScreen from './HomeScreen';
import MenuSearchScreen from './MenuSearchScreen';
import RecommendedScreen from './RecommendedScreen';
import SearchScreen from './SearchScreen';
import StoreScreen from './StoreScreen';

export const browseScreens = {
  Home: HomeScreen,
  Search: SearchScreen,
  Store: StoreScreen,
  MenuSearch: MenuSearchScreen,
  Recommended: RecommendedScreen,
  Favorites: FavoritesScreen,
};
