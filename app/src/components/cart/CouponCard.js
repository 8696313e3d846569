import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useUser } from '../../hooks/account/useAccount';
import { useCheckoutText } from '../../hooks/checkout/useCheckoutText';
import { useApplyCoupon } from '../../hooks/checkout/useQuotes';
import { useFormat } from '../../hooks/core/useFormat';
import inputRules from '../../services/generated/inputRules.json';
import { isolateLeftToRight } from '../../utils/text';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import FieldError from '../forms/FieldError';
import TextField from '../forms/TextField';
import Art from '../ui/Art';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The applied code, or a field for one below the promotion that applies without a code. */
export default function CouponCard({ cartInput, preview, onChange }) {
  const { t } = useTranslation();
  const { formatMoney, getTranslation } = useFormat();
  const { getRefusalMessage } = useCheckoutText();
  const { couponCode } = cartInput;
  // The preview of the previous code stays on screen until the next one has loaded.
  const deal = preview?.quote.couponCode === couponCode ? preview.deal : null;
  const savingsText =
    deal &&
    t('cart.coupon.savings', {
      title: getTranslation(deal, 'title'),
      amount: formatMoney(preview.quote.discount, preview.quote.currency),
    });

  if (couponCode === null) {
    return (
      <Card>
        {deal && <Notice tone="success" art="party" message={savingsText} />}
        <CouponField
          cartInput={cartInput}
          hint={deal && t('cart.coupon.replacesPromotion')}
          onApply={onChange}
        />
      </Card>
    );
  }
  return (
    <Card highlight={preview?.couponProblem ? 'error' : undefined}>
      <Row gap="md">
        <Art name="ticket" size={40} />
        <Column grow>
          <Text variant="subtitle">{isolateLeftToRight(couponCode)}</Text>
          {deal && (
            <Text variant="caption" color="success">
              {savingsText}
            </Text>
          )}
          {preview?.couponProblem && <FieldError message={getRefusalMessage(preview.couponProblem)} />}
        </Column>
        <IconButton
          icon="close"
          color="hint"
          label={t('cart.coupon.remove')}
          style={styles.endButton}
          onPress={() => onChange(null)}
        />
      </Row>
    </Card>
  );
}

function CouponField({ cartInput, hint, onApply }) {
  const { t } = useTranslation();
  const { getRefusalMessage } = useCheckoutText();
  const navigation = useNavigation();
  const user = useUser();
  const applyMutation = useApplyCoupon(cartInput);
  const [code, setCode] = useState('');
  const isEmpty = code.trim() === '';

  function changeCode(text) {
    setCode(text);
    applyMutation.reset();
  }

  function applyCode() {
    if (isEmpty) return;
    Keyboard.dismiss();
    if (user) applyMutation.mutate(code, { onSuccess: (quote) => onApply(quote.couponCode) });
    else navigation.navigate('SignIn');
  }

  return (
    <TextField
      hideLabel
      label={t('cart.coupon.label')}
      placeholder={t('cart.coupon.label')}
      icon="ticket-outline"
      hint={hint}
      error={applyMutation.error && getRefusalMessage(applyMutation.error)}
      value={code}
      maxLength={inputRules.CouponApplication.couponCode.maxLength}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={changeCode}
      onSubmitEditing={applyCode}
    >
      <Button
        compact
        variant="text"
        label={t('cart.coupon.apply')}
        disabled={isEmpty}
        loading={applyMutation.isPending}
        style={styles.endButton}
        onPress={applyCode}
      />
    </TextField>
  );
}

const styles = StyleSheet.create({ endButton: { marginEnd: -spacing.md } });
