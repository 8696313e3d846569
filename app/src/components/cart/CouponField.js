import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useUser } from '../../hooks/account/useAccount';
import { useCheckoutText } from '../../hooks/checkout/useCheckoutText';
import { useApplyCoupon } from '../../hooks/checkout/useQuotes';
import inputRules from '../../services/generated/inputRules.json';
import Button from '../controls/Button';
import TextField from '../forms/TextField';

/** A guest signs in first, because a coupon's use limit is per customer. */
export default function CouponField({ cartInput, hint, onApply }) {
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
