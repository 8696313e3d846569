import { formatSignedAmount, isNegativeAmount } from '../../utils/money';
import ListRow from '../data/ListRow';
import Text from '../ui/Text';

/** A ListRow that ends with the signed `amount` of a ledger or settlement entry. */
export default function EntryRow({ amount, formatMagnitude, creditColor = 'success', ...rowProps }) {
  return (
    <ListRow {...rowProps}>
      <Text variant="label" color={isNegativeAmount(amount) ? 'text' : creditColor}>
        {formatSignedAmount(amount, formatMagnitude)}
      </Text>
    </ListRow>
  );
}
