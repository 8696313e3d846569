import CouponEditorScreen from '../../shared/deals/CouponEditorScreen';
import AdminDealsScreen from './AdminDealsScreen';
import FlashSaleEditorScreen from './FlashSaleEditorScreen';
import RewardRuleEditorScreen from './RewardRuleEditorScreen';

export const adminDealScreens = {
  AdminDeals: AdminDealsScreen,
  CouponEditor: CouponEditorScreen,
  FlashSaleEditor: FlashSaleEditorScreen,
  RewardRuleEditor: RewardRuleEditorScreen,
};
