import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildCouponPreview } from '../../../utils/deals/couponForm';
import CouponCard from '../../deals/CouponCard';
import PreviewFrame from '../PreviewFrame';

export default function CouponPreview({ form, city }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const code = values.code.trim() || t('dealEditor.fields.code');
  const titleEn = values.titleEn || values.titleAr || t('dealEditor.untitled');
  return (
    <PreviewFrame>
      <CouponCard
        coupon={buildCouponPreview({ ...values, code, titleEn }, city.currency)}
        timeZone={city.timeZone}
      />
    </PreviewFrame>
  );
}
