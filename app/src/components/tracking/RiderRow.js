import { useTranslation } from 'react-i18next';

import { isolateText, joinDetails } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The rider's name, rating and vehicle. `children` go at the end. */
export default function RiderRow({ rider, children }) {
  const { t } = useTranslation();
  const isRated = rider.ratingCount > 0;
  return (
    <Row gap="md">
      <Avatar name={rider.name} />
      <Column grow>
        <Row gap="xs" wrap>
          <Text variant="subtitle">{rider.name}</Text>
          {isRated && <Icon name="star" size={14} color="star" />}
          {isRated && <Text color="secondary">{rider.ratingAvg.toFixed(1)}</Text>}
        </Row>
        <Text variant="caption" color="hint">
          {joinDetails(
            t(`common.vehicleTypes.${rider.vehicleType}`),
            rider.plateNumber && isolateText(rider.plateNumber),
          )}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
