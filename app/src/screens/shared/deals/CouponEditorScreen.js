import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppearanceCard from '../../../components/dealEditor/coupon/AppearanceCard';
import CouponPreview from '../../../components/dealEditor/coupon/CouponPreview';
import DiscountCard from '../../../components/dealEditor/coupon/DiscountCard';
import LimitsCard from '../../../components/dealEditor/coupon/LimitsCard';
import RedemptionCard from '../../../components/dealEditor/coupon/RedemptionCard';
import DealEditor from '../../../components/dealEditor/DealEditor';
import PeriodCard from '../../../components/dealEditor/PeriodCard';
import StoreField from '../../../components/dealEditor/StoreField';
import Notice from '../../../components/ui/Notice';
import { dealPaths } from '../../../hooks/deals/useManagedDeals';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { getServerTime } from '../../../services/serverClock';
import { buildCouponFormValues, buildCouponInput, buildDefaultCoupon } from '../../../utils/deals/couponForm';

/** An operator passes `ownStore`; without it the coupon is the platform's. `coupon` is omitted for a new one. */
export default function CouponEditorScreen({ route }) {
  const { city, ownStore = null, coupon } = route.params;
  const { t } = useTranslation();
  const [defaultValues] = useState(() =>
    buildCouponFormValues(
      coupon ?? buildDefaultCoupon({ store: ownStore, timeZone: city.timeZone, now: getServerTime() }),
    ),
  );
  const form = useApiForm({
    schemaName: 'CouponInput',
    defaultValues,
    fieldsByErrorCode: { coupon_code_taken: 'code' },
  });
  const usedCount = coupon?.usedCount ?? 0;

  return (
    <DealEditor
      dealType="coupons"
      path={ownStore ? dealPaths.storeCoupons : dealPaths.platformCoupons(city.id)}
      deal={coupon}
      form={form}
      buildInput={buildCouponInput}
    >
      <CouponPreview form={form} city={city} />
      {usedCount > 0 ? (
        <Notice tone="info" icon="lock-closed" message={t('dealEditor.discountLocked')} />
      ) : (
        <>
          <DiscountCard form={form} currency={city.currency} fundedBy={ownStore ? 'store' : 'platform'} />
          <RedemptionCard form={form}>
            {!ownStore && <StoreField form={form} cityId={city.id} />}
          </RedemptionCard>
        </>
      )}
      <AppearanceCard form={form} />
      <PeriodCard form={form} city={city} />
      <LimitsCard form={form} currency={city.currency} usedCount={usedCount} />
    </DealEditor>
  );
}
