import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useRemovePaymentMethod } from '../../hooks/checkout/usePaymentMethods';
import { requestConfirmation } from '../../state/overlayStore';
import { formatMaskedNumber, formatMethodName } from '../../utils/checkout/paymentMethods';
import IconButton from '../controls/IconButton';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function SavedMethodCard({ method }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const removeMutation = useRemovePaymentMethod();
  const name = formatMethodName(method);

  async function removeMethod() {
    const isConfirmed = await requestConfirmation({
      title: t('payments.remove.title', { name }),
      message: t('payments.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate(method.id);
  }

  return (
    <View style={[styles.frame, styles[method.type]]}>
      <View style={styles.circle} />
      <Row>
        <Icon name={method.type} size={24} color="onFill" />
        <Text variant="subtitle" color="onFill" grow>
          {method.brand}
        </Text>
        <IconButton
          icon="trash-outline"
          color="onFill"
          label={t('payments.remove.label', { name })}
          disabled={removeMutation.isPending}
          style={styles.removeButton}
          onPress={removeMethod}
        />
      </Row>
      <Row justify="space-between">
        <Text variant="headline" color="onFill">
          {formatMaskedNumber(method)}
        </Text>
        <Text weight="medium" color="onFill">
          {t(`common.payMethods.${method.type}`)}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  card: { backgroundColor: colors.primaryFill },
  wallet: { backgroundColor: colors.neutralFill },
  circle: {
    position: 'absolute',
    top: -70,
    end: -70,
    width: 240,
    height: 240,
    borderRadius: radius.full,
    backgroundColor: colors.inkFill,
    opacity: 0.18,
  },
  removeButton: { marginEnd: -spacing.sm },
}));
