import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useUser } from '../../hooks/account/useAccount';
import { useCheckoutText } from '../../hooks/checkout/useCheckoutText';
import { useFormat } from '../../hooks/core/useFormat';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import inputRules from '../../services/generated/inputRules.json';
import { useCartStore } from '../../state/cartStore';
import { LINE_PROBLEMS, TIME_PROBLEMS } from '../../utils/checkout/cartPreview';
import { subtractAmounts } from '../../utils/money';
import Button from '../controls/Button';
import ProgressBar from '../data/ProgressBar';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Text from '../ui/Text';

/** The cart's next step: checkout, or the first thing that stands in its way and the action that resolves it. */
export default function CartFooter({ preview, refusal, onAddItems, onSchedule }) {
  const { t } = useTranslation();
  const { formatMoney, formatPrice } = useFormat();
  const { getRefusalMessage } = useCheckoutText();
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const { store, lines, setOptions } = useCartStore();
  const findProblem = (codes) => preview?.problems.find((code) => codes.includes(code));
  const checkoutAction = {
    label: t(user ? 'cart.checkout' : 'cart.signIn'),
    value: preview && formatMoney(preview.quote.total, store.currency),
    onPress: () => navigation.navigate(user ? 'Checkout' : 'SignIn'),
  };
  const blockedAction = { ...checkoutAction, disabled: true };

  function getNextStep() {
    if (!isOnline) return { message: t('checkout.offline'), action: blockedAction };
    if (lines.length > inputRules.CartInput.lines.maxItems || findProblem(['order_too_large']))
      return { message: t('errors.order_too_large'), action: blockedAction };
    if (refusal) return { message: getRefusalMessage(refusal), action: blockedAction };
    if (findProblem(LINE_PROBLEMS))
      return { message: t(`errors.${findProblem(LINE_PROBLEMS)}`), action: blockedAction };
    if (findProblem(['below_minimum_order']))
      return {
        isBelowMinimum: true,
        action: { icon: 'add', label: t('cart.addItems'), onPress: onAddItems },
      };
    if (findProblem(TIME_PROBLEMS))
      return {
        message: t(`errors.${findProblem(TIME_PROBLEMS)}`),
        action: { icon: 'calendar', label: t('checkout.time.choose'), onPress: onSchedule },
      };
    if (preview?.couponProblem)
      return {
        message: getRefusalMessage(preview.couponProblem),
        action: { label: t('cart.coupon.continueWithout'), onPress: () => setOptions({ couponCode: null }) },
      };
    return { action: checkoutAction };
  }

  function renderMinimumProgress() {
    const { minOrder, quote } = preview;
    const label = t('cart.belowMinimum', {
      amount: formatPrice(subtractAmounts(minOrder, quote.subtotal), store.currency),
      minimum: formatPrice(minOrder, store.currency),
    });
    return (
      <Column gap="sm" style={styles.progress}>
        <Text weight="medium">{label}</Text>
        <ProgressBar label={label} fraction={Number(quote.subtotal) / Number(minOrder)} />
      </Column>
    );
  }

  const { message, isBelowMinimum, action } = getNextStep();
  return (
    <>
      {message !== undefined && <Notice icon="alert-circle" message={message} />}
      {isBelowMinimum && renderMinimumProgress()}
      <Button {...action} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { marginBottom: spacing.xs } });
