import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { useBalanceFormat } from '../../hooks/settlement/useBalanceFormat';
import AmountRow from '../data/AmountRow';
import Art from '../ui/Art';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Text from '../ui/Text';

const FIELD_NAMES = [
  'openingBalance',
  'itemsAmount',
  'couponAmount',
  'commissionAmount',
  'refundAmount',
  'payoutAmount',
];

export default function StatementCard({ statement, period }) {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  const formatBalance = useBalanceFormat(statement.currency);

  return (
    <Card gap="sm">
      <Row accessible>
        <Column grow>
          <Text color="hint">
            {t('sales.statement.closingBalance', { date: formatLocalDate(period.endDate) })}
          </Text>
          <Text variant="headline">{formatBalance(statement.closingBalance)}</Text>
        </Column>
        <Art name="receipt" />
      </Row>
      <Divider />
      {FIELD_NAMES.map((fieldName) => (
        <AmountRow
          key={fieldName}
          label={t(`sales.statement.${fieldName}`)}
          value={formatBalance(statement[fieldName])}
          color={fieldName === 'itemsAmount' ? 'success' : 'secondary'}
        />
      ))}
    </Card>
  );
}
