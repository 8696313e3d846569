import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AdminCityView from '../../../components/admin/AdminCityView';
import CitySwitcher from '../../../components/admin/CitySwitcher';
import ChipSelector from '../../../components/controls/ChipSelector';
import StoreCouponSheet from '../../../components/dealEditor/coupon/StoreCouponSheet';
import DealStatus from '../../../components/dealEditor/DealStatus';
import ManagedCouponCard from '../../../components/dealEditor/ManagedCouponCard';
import ManagedDealList from '../../../components/dealEditor/ManagedDealList';
import RewardRuleSummary from '../../../components/dealEditor/rewardRule/RewardRuleSummary';
import FlashSaleCard from '../../../components/deals/FlashSaleCard';
import Screen from '../../../components/layout/Screen';
import { dealPaths } from '../../../hooks/deals/useManagedDeals';

function CouponsSection({ city, navigation }) {
  return (
    <ManagedDealList
      dealType="coupons"
      path={dealPaths.platformCoupons(city.id)}
      renderDeal={(coupon) => (
        <ManagedCouponCard
          showsStore
          coupon={coupon}
          timeZone={city.timeZone}
          onPress={() => navigation.navigate('CouponEditor', { city, coupon })}
        />
      )}
      onCreate={() => navigation.navigate('CouponEditor', { city })}
    />
  );
}

function StoreCouponsSection({ city }) {
  const [openCoupon, setOpenCoupon] = useState(null);

  return (
    <>
      <ManagedDealList
        dealType="storeCoupons"
        path={dealPaths.cityStoreCoupons(city.id)}
        renderDeal={(coupon) => (
          <ManagedCouponCard
            showsStore
            coupon={coupon}
            timeZone={city.timeZone}
            onPress={() => setOpenCoupon(coupon)}
          />
        )}
      />
      {openCoupon && <StoreCouponSheet coupon={openCoupon} city={city} onClose={() => setOpenCoupon(null)} />}
    </>
  );
}

function FlashSalesSection({ city, navigation }) {
  return (
    <ManagedDealList
      dealType="flashSales"
      path={dealPaths.flashSales(city.id)}
      renderDeal={(sale) => (
        <FlashSaleCard
          sale={sale}
          footer={<DealStatus deal={sale} timeZone={city.timeZone} />}
          onPress={() => navigation.navigate('FlashSaleEditor', { city, sale })}
        />
      )}
      onCreate={() => navigation.navigate('FlashSaleEditor', { city })}
    />
  );
}

function RewardsSection({ city, navigation }) {
  return (
    <RewardRuleSummary
      city={city}
      onEdit={(rule) => navigation.navigate('RewardRuleEditor', { city, rule })}
    />
  );
}

const SECTIONS = {
  coupons: CouponsSection,
  flashSales: FlashSalesSection,
  rewards: RewardsSection,
  storeCoupons: StoreCouponsSection,
};

export default function AdminDealsScreen({ navigation }) {
  const { t } = useTranslation();
  const [sectionName, setSectionName] = useState('coupons');
  const Section = SECTIONS[sectionName];

  return (
    <Screen title={t('deals.title')} actions={<CitySwitcher />}>
      <AdminCityView>
        {(city) => (
          <>
            <ChipSelector
              options={Object.keys(SECTIONS).map((value) => ({
                value,
                label: t(`dealEditor.${value}.title`),
              }))}
              value={sectionName}
              onChange={setSectionName}
            />
            <Section city={city} navigation={navigation} />
          </>
        )}
      </AdminCityView>
    </Screen>
  );
}
