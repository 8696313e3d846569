import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function DeliveryPin({ order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const instruction = t(`tracking.pin.${order.kind}`);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${instruction} ${[...order.deliveryPin].join(' ')}`}
      style={styles.row}
    >
      <Text color="secondary" grow>
        {instruction}
      </Text>
      <Text variant="title" style={styles.digits}>
        {order.deliveryPin}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  digits: { letterSpacing: 4 },
}));
