import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ParcelBanner() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="md" style={styles.banner}>
      <Column grow>
        <Text variant="subtitle">{t('parcel.banner.title')}</Text>
        <Text color="secondary">{t('parcel.banner.message')}</Text>
      </Column>
      <Art name="scooter" size={64} />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
}));
