import { useOrderText } from '../../hooks/orders/useOrderText';
import Tag from '../ui/Tag';

const TONES = {
  scheduled: 'info',
  placed: 'warning',
  accepted: 'primary',
  preparing: 'primary',
  ready: 'primary',
  picked_up: 'primary',
  delivered: 'success',
  rejected: 'error',
  cancelled: 'secondary',
};

export default function OrderStatusTag({ order }) {
  const { getStatusLabel } = useOrderText();
  return <Tag tone={TONES[order.status]} label={getStatusLabel(order)} />;
}
