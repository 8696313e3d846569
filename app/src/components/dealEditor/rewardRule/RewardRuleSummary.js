import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/core/useFormat';
import { useRewardRule } from '../../../hooks/deals/useRewardRule';
import Button from '../../controls/Button';
import ListRow from '../../data/ListRow';
import RowGroup from '../../data/RowGroup';
import Footer from '../../layout/Footer';
import QueryView from '../../states/QueryView';
import Text from '../../ui/Text';
import BalanceSkeleton from '../../wallet/BalanceSkeleton';
import RewardRulePreview from './RewardRulePreview';

/** The body of a tab: the reward rule of `city`. `onEdit` receives the rule. */
export default function RewardRuleSummary({ city, onEdit }) {
  const { t } = useTranslation();
  const { formatMoney, formatPrice } = useFormat();
  const ruleQuery = useRewardRule(city.id);

  const renderRow = (fieldName, icon, valueText) => (
    <ListRow icon={icon} title={t(`dealEditor.fields.${fieldName}`, { unit: formatMoney(1, city.currency) })}>
      <Text variant="subtitle">{valueText}</Text>
    </ListRow>
  );

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <QueryView query={ruleQuery} skeleton={<BalanceSkeleton />}>
          {(rule) => (
            <>
              <RewardRulePreview rule={rule} currency={city.currency} />
              <RowGroup>
                {renderRow('pointsPerUnit', 'sparkles', rule.pointsPerUnit)}
                {renderRow('pointValue', 'swap-horizontal', formatMoney(rule.pointValue, city.currency))}
                {renderRow('cashbackPercent', 'cash', `${rule.cashbackPercent}%`)}
                {renderRow('referralBonus', 'gift', formatPrice(rule.referralBonus, city.currency))}
              </RowGroup>
            </>
          )}
        </QueryView>
      </ScrollView>
      {ruleQuery.data && (
        <Footer bottomInset={0}>
          <Button
            icon="create-outline"
            label={t('dealEditor.rewards.edit')}
            onPress={() => onEdit(ruleQuery.data)}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
