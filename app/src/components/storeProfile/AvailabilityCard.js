import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/core/useFormat';
import { getAvailability } from '../../utils/storeProfile/availability';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import OrdersSwitch from './OrdersSwitch';

export default function AvailabilityCard({ store }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayAndTime } = useFormat();
  const { state, tone, changesAt } = getAvailability(store);
  const keyPrefix = `storeProfile.availability.${state}`;

  return (
    <Row gap="md" style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Column grow>
        <Text variant="title" color={tone}>
          {t(`${keyPrefix}.title`)}
        </Text>
        <Text color={tone}>
          {changesAt
            ? t(`${keyPrefix}.until`, { time: formatDayAndTime(changesAt, store.city.timeZone) })
            : t(`${keyPrefix}.message`)}
        </Text>
      </Column>
      <OrdersSwitch store={store} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
});
