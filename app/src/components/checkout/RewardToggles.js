import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { isZeroAmount } from '../../utils/money';
import Toggle from '../controls/Toggle';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Art from '../ui/Art';

/** A switch for each balance that can pay for `quote`. Points cover items only, so a parcel takes none. */
export default function RewardToggles({ quote, choices, onChange }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const hasPoints = quote.kind === 'goods' && quote.pointsBalance > 0;
  const hasCashback = !isZeroAmount(quote.cashbackBalance);

  function renderToggle(choiceName, art, subtitle) {
    const title = t(`cart.rewards.${choiceName}`);
    return (
      <ListRow leading={<Art name={art} size={40} />} title={title} subtitle={subtitle}>
        <Toggle
          label={title}
          value={choices[choiceName]}
          onChange={(value) => onChange({ [choiceName]: value })}
        />
      </ListRow>
    );
  }

  if (!hasPoints && !hasCashback) return null;
  return (
    <RowGroup>
      {hasPoints &&
        renderToggle(
          'usePoints',
          'coin',
          t('cart.rewards.pointsBalance', { points: formatNumber(quote.pointsBalance) }),
        )}
      {hasCashback &&
        renderToggle(
          'useCashback',
          'moneyBag',
          t('cart.rewards.cashbackBalance', { amount: formatMoney(quote.cashbackBalance, quote.currency) }),
        )}
    </RowGroup>
  );
}
