import CouponEditorScreen from '../../shared/deals/CouponEditorScreen';
import StoreDealsScreen from './StoreDealsScreen';

export const storeDealScreens = { StoreDeals: StoreDealsScreen, CouponEditor: CouponEditorScreen };
