import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VEHICLE_ART } from '../../constants/art';
import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useRiderApplication } from '../../hooks/account/useRiderApplication';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

/** The vehicle with which the signed-in rider was approved. */
export default function VehicleCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: application } = useRiderApplication({ enabled: true });

  if (!application) return null;
  const { vehicleType, plateNumber } = application;
  return (
    <Row gap="lg" style={styles.card}>
      <Column gap="sm" grow>
        <Text variant="title">{t(`common.vehicleTypes.${vehicleType}`)}</Text>
        <Row wrap>
          {Boolean(plateNumber) && (
            <View style={styles.plate}>
              <Text variant="subtitle">{plateNumber}</Text>
            </View>
          )}
          <Tag tone="success" icon="shield-checkmark" label={t('account.riderApplication.approved')} />
        </Row>
      </Column>
      <Art name={VEHICLE_ART[vehicleType]} size={80} />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.infoTint },
  plate: {
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.secondary,
    borderRadius: radius.tag,
    backgroundColor: colors.surface,
  },
}));
