import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAccountName } from '../../hooks/settlement/useAccountName';
import { useBalanceFormat } from '../../hooks/settlement/useBalanceFormat';
import { isNegativeAmount, isZeroAmount } from '../../utils/money';
import { isolateLeftToRight } from '../../utils/text';
import Touchable from '../controls/Touchable';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

export default function AccountRow({ account, onPress }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormat(account.currency);
  const getAccountName = useAccountName();
  const name = getAccountName(account);
  const holdsCash = !isZeroAmount(account.cash);

  return (
    <Touchable style={styles.row} onPress={onPress}>
      {account.party === 'rider' ? <Avatar name={name} size={40} /> : <IconTile name="storefront" />}
      <Column grow gap="xs">
        <Row>
          <Column grow>
            <Text variant="label">{name}</Text>
            {account.phone !== null && (
              <Text variant="caption" color="hint" numberOfLines={1}>
                {isolateLeftToRight(account.phone)}
              </Text>
            )}
          </Column>
          {isZeroAmount(account.payable) && !holdsCash ? (
            <Tag tone="success" icon="checkmark" label={t('settlement.settled')} />
          ) : (
            <Text variant="label" color={isNegativeAmount(account.payable) ? 'error' : 'text'}>
              {formatBalance(account.payable)}
            </Text>
          )}
        </Row>
        {(holdsCash || account.isDeleted) && (
          <Row wrap gap="xs">
            {holdsCash && (
              <Tag
                tone="warning"
                icon="cash-outline"
                label={t('settlement.holdsCash', { amount: formatBalance(account.cash) })}
              />
            )}
            {account.isOverCashLimit && <Tag tone="error" label={t('settlement.overLimit')} />}
            {account.isDeleted && <Tag label={t('settlement.deleted')} />}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
