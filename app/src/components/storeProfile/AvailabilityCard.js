import { useAvailabilityText } from '../../hooks/store/useAvailabilityText';
import { getAvailability } from '../../utils/storeProfile/availability';
import StatusCard from '../data/StatusCard';
import OrdersSwitch from './OrdersSwitch';

export default function AvailabilityCard({ store }) {
  const { title, message } = useAvailabilityText(store);

  return (
    <StatusCard tone={getAvailability(store).tone} title={title} message={message}>
      <OrdersSwitch store={store} />
    </StatusCard>
  );
}
