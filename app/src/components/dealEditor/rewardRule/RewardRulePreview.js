import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { buildRewardPreview, EXAMPLE_TOTAL } from '../../../utils/deals/rewardPreview';
import Notice from '../../ui/Notice';
import RewardsCard from '../../wallet/RewardsCard';
import PreviewFrame from '../PreviewFrame';

/** The wallet card after one example order under `rule`, and the share of sales that the rule costs. */
export default function RewardRulePreview({ rule, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const preview = buildRewardPreview(rule, currency);
  const exceedsTotal = preview.costPercent > 100;

  return (
    <>
      <PreviewFrame label={t('dealEditor.rewards.preview', { amount: formatMoney(EXAMPLE_TOTAL, currency) })}>
        <RewardsCard rewards={preview} />
      </PreviewFrame>
      <Notice
        tone={exceedsTotal ? 'error' : 'info'}
        icon={exceedsTotal ? 'alert-circle' : 'information-circle'}
        message={t(`dealEditor.rewards.${exceedsTotal ? 'exceedsTotal' : 'cost'}`, {
          percent: preview.costPercent,
        })}
      />
    </>
  );
}
