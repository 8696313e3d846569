import { useOrders } from '../../hooks/orders/useOrders';
import ActiveOrderCard from './ActiveOrderCard';

/** The customer's order that is due first, or nothing. */
export default function ActiveOrderBanner({ style }) {
  const order = useOrders({ scope: 'active' }).data?.[0];
  return order ? <ActiveOrderCard order={order} style={style} /> : null;
}
