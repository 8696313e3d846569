import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/core/useFormat';
import { isZeroAmount } from '../../utils/money';
import Button from '../controls/Button';
import CodeButton from '../deals/CodeButton';
import Card from '../ui/Card';
import Row from '../ui/Row';
import ReferralOffer from './ReferralOffer';

export default function ReferralCard({ code, bonus, currency }) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { formatPrice } = useFormat();
  const invitation = t(`wallet.referral.${isZeroAmount(bonus) ? 'withoutBonus' : 'withBonus'}.invitation`, {
    code,
    amount: formatPrice(bonus, currency),
  });

  return (
    <Card>
      <ReferralOffer bonus={bonus} currency={currency} />
      <Row wrap>
        <CodeButton code={code} copiedMessage={t('wallet.referral.copied')} />
        <Button
          compact
          icon="share-outline"
          label={t('wallet.referral.share')}
          style={styles.shareButton}
          onPress={() => sharing.shareText(invitation)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ shareButton: { flexGrow: 1 } });
