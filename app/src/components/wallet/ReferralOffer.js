import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { isZeroAmount } from '../../utils/money';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Promises no bonus in a city whose bonus is 0. */
export default function ReferralOffer({ bonus, currency }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const keyPrefix = isZeroAmount(bonus) ? 'wallet.referral.withoutBonus' : 'wallet.referral.withBonus';
  return (
    <Row accessible gap="md">
      <Art name="gift" size={52} />
      <Column grow>
        <Text variant="subtitle">{t(`${keyPrefix}.title`, { amount: formatPrice(bonus, currency) })}</Text>
        <Text color="hint">{t(`${keyPrefix}.message`)}</Text>
      </Column>
    </Row>
  );
}
