import CartScreen from './CartScreen';
import CheckoutScreen from './CheckoutScreen';
import ParcelCheckoutScreen from './ParcelCheckoutScreen';
import ParcelScreen from './ParcelScreen';
import PaymentMethodsScreen from './PaymentMethodsScreen';

export const checkoutScreens = {
  Cart: CartScreen,
  Checkout: CheckoutScreen,
  Parcel: ParcelScreen,
  ParcelCheckout: ParcelCheckoutScreen,
  PaymentMethods: PaymentMethodsScreen,
};
