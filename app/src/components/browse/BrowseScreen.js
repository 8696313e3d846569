import { useCartStore } from '../../state/cartStore';
import CartBar from '../cart/CartBar';
import Screen from '../layout/Screen';

/** A Screen with the cart bar as its footer while the cart has lines. */
export default function BrowseScreen(screenProps) {
  const hasCartLines = useCartStore((state) => state.lines.length > 0);
  return <Screen footer={hasCartLines && <CartBar />} {...screenProps} />;
}
