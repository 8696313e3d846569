import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { useAnswerReplacement } from '../../hooks/orders/useOrders';
import { compareAmounts } from '../../utils/money';
import Button from '../controls/Button';
import CountdownTag from '../orders/CountdownTag';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Photo from '../ui/Photo';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The store's proposal for a missing line, which the customer accepts or declines. */
export default function ReplacementCard({ order, replacement }) {
  const { t } = useTranslation();
  const { formatMoney, getTranslation } = useFormat();
  const answer = useAnswerReplacement();
  const line = order.lines.find(({ id }) => id === replacement.lineId);
  const isCheaper = compareAmounts(replacement.lineTotal, line.lineTotal) < 0;

  const getAnswerProps = (isAccepted) => ({
    loading: answer.isPending && answer.variables.isAccepted === isAccepted,
    disabled: answer.isPending && answer.variables.isAccepted !== isAccepted,
    onPress: () => answer.mutate({ orderId: order.id, lineId: line.id, isAccepted }),
  });

  return (
    <Card highlight="primaryFill">
      <Row justify="space-between" wrap>
        <Text role="heading" variant="subtitle">
          {t('tracking.replacement.title')}
        </Text>
        <CountdownTag deadline={replacement.expiresAt} />
      </Row>
      <Text color="secondary">{t('tracking.replacement.message', { name: getTranslation(line) })}</Text>
      <Row gap="md">
        <Photo url={replacement.photoUrl} storeType={order.store.type} artSize={36} style={styles.photo} />
        <Column grow>
          <Text variant="subtitle">{getTranslation(replacement)}</Text>
          <Text color={isCheaper ? 'success' : 'hint'}>
            {t(isCheaper ? 'tracking.replacement.lowerPrice' : 'tracking.replacement.samePrice', {
              amount: formatMoney(replacement.lineTotal, order.currency),
              previousAmount: formatMoney(line.lineTotal, order.currency),
            })}
          </Text>
        </Column>
      </Row>
      <Row align="stretch">
        <Button
          compact
          grow
          variant="secondary"
          label={t('tracking.replacement.decline')}
          {...getAnswerProps(false)}
        />
        <Button compact grow label={t('tracking.replacement.accept')} {...getAnswerProps(true)} />
      </Row>
      <Text variant="caption" color="hint">
        {t('tracking.replacement.timeoutHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 56, borderRadius: radius.control } });
