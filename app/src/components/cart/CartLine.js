import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { useCartStore } from '../../state/cartStore';
import { showToast } from '../../state/overlayStore';
import { isolateText, joinDetails } from '../../utils/text';
import Button from '../controls/Button';
import QuantityStepper from '../controls/QuantityStepper';
import Column from '../ui/Column';
import Photo from '../ui/Photo';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

/** Takes the fields of describeCartLine as props, so that a change to one line renders no other. */
function CartLine({
  store,
  line,
  photoUrl,
  problem,
  total,
  regularTotal,
  flashQty,
  isFlashPartial,
  changedUnitPrice,
}) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();
  const addLine = useCartStore((state) => state.addLine);
  const setQuantity = useCartStore((state) => state.setQuantity);
  const name = getTranslation(line);
  const formatAmount = (amount) => formatPrice(amount, store.currency);
  const details = joinDetails(...line.options.map((option) => getTranslation(option)));

  function changeQuantity(qty) {
    setQuantity(line.key, qty);
    if (qty > 0) return;
    const action = { label: t('common.undo'), onPress: () => addLine(store, line) };
    showToast({ icon: 'trash', message: t('cart.removed', { name }), action });
  }

  return (
    <Row gap="md" align="flex-start" style={styles.line}>
      <Photo url={photoUrl} storeType={store.type} style={[styles.photo, problem && styles.faded]} />
      <Column gap="xs" align="flex-start" grow>
        <Column>
          <Text variant="subtitle" color={problem ? 'hint' : 'text'}>
            {name}
          </Text>
          {details !== '' && (
            <Text variant="caption" color="hint">
              {details}
            </Text>
          )}
          {line.note !== '' && (
            <Text variant="caption" color="hint">
              {t('cart.note', { note: isolateText(line.note) })}
            </Text>
          )}
        </Column>
        {flashQty > 0 && (
          <Tag
            tone="primary"
            icon="flash"
            label={isFlashPartial ? t('cart.flashPartial', { qty: flashQty }) : t('cart.flash')}
          />
        )}
        {changedUnitPrice !== null && (
          <Tag
            tone="warning"
            icon="pricetag"
            label={t('cart.priceChanged', {
              previous: formatAmount(line.unitPrice),
              current: formatAmount(changedUnitPrice),
            })}
          />
        )}
        {problem ? (
          <Row wrap justify="space-between" style={styles.actions}>
            <Tag tone="error" icon="alert-circle" label={t(`cart.lineProblems.${problem}`)} />
            <Button
              compact
              variant="secondary"
              label={t('common.remove')}
              aria-label={t('cart.remove', { name })}
              onPress={() => changeQuantity(0)}
            />
          </Row>
        ) : (
          <Row wrap justify="space-between" style={styles.actions}>
            <Row wrap style={styles.prices}>
              <Text variant="subtitle" color="primary">
                {formatAmount(total)}
              </Text>
              {regularTotal !== null && (
                <Text variant="caption" color="hint" style={styles.regularTotal}>
                  {formatAmount(regularTotal)}
                </Text>
              )}
            </Row>
            <QuantityStepper
              compact
              name={name}
              value={line.qty}
              style={styles.stepper}
              onChange={changeQuantity}
            />
          </Row>
        )}
      </Column>
    </Row>
  );
}

export default memo(CartLine);

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  photo: { width: 64, height: 64, marginTop: 2, borderRadius: radius.control },
  faded: { opacity: 0.45 },
  actions: { alignSelf: 'stretch' },
  prices: { flexShrink: 1, rowGap: 0 },
  stepper: { marginStart: 'auto' },
  regularTotal: { textDecorationLine: 'line-through' },
});
