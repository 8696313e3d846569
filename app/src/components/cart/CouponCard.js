import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCheckoutText } from '../../hooks/checkout/useCheckoutText';
import { useFormat } from '../../hooks/core/useFormat';
import { isolateLeftToRight } from '../../utils/text';
import IconButton from '../controls/IconButton';
import FieldError from '../forms/FieldError';
import Art from '../ui/Art';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import CouponField from './CouponField';

/** The applied code, or a field for one below the promotion that applies without a code. */
export default function CouponCard({ cartInput, preview, onChange }) {
  const { t } = useTranslation();
  const { formatMoney, getTranslation } = useFormat();
  const { getRefusalMessage } = useCheckoutText();
  const { couponCode } = cartInput;
  const hasCode = couponCode !== null;
  // The preview of the previous code stays on screen until the next one has loaded.
  const deal = preview?.quote.couponCode === couponCode ? preview.deal : null;
  const problem = hasCode ? preview?.couponProblem : null;
  const promotionTitle = deal ? getTranslation(deal, 'title') : t('cart.coupon.prompt');

  return (
    <Card highlight={problem ? 'error' : undefined}>
      <Row gap="md">
        <Art name={deal && !hasCode ? 'party' : 'ticket'} size={40} />
        <Column gap="xs" align={problem ? undefined : 'flex-start'} grow>
          <Text variant="label">{hasCode ? isolateLeftToRight(couponCode) : promotionTitle}</Text>
          {deal && (
            <Tag
              tone="success"
              label={t('cart.coupon.savings', {
                amount: formatMoney(preview.quote.discount, preview.quote.currency),
              })}
            />
          )}
          {problem && <FieldError message={getRefusalMessage(problem)} />}
        </Column>
        {hasCode && (
          <IconButton
            icon="close"
            color="hint"
            label={t('cart.coupon.remove')}
            style={styles.removeButton}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {!hasCode && (
        <CouponField
          cartInput={cartInput}
          hint={deal && t('cart.coupon.replacesPromotion')}
          onApply={onChange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ removeButton: { marginEnd: -spacing.sm } });
