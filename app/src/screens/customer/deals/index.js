import DealsScreen from './DealsScreen';
import FlashSalesScreen from './FlashSalesScreen';
import WalletScreen from './WalletScreen';

export const customerDealScreens = { Deals: DealsScreen, FlashSales: FlashSalesScreen, Wallet: WalletScreen };
