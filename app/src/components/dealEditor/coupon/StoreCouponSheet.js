import { useTranslation } from 'react-i18next';

import { useRevokeCoupon } from '../../../hooks/deals/useManagedDeals';
import { requestConfirmation, showToast } from '../../../state/overlayStore';
import Button from '../../controls/Button';
import ListRow from '../../data/ListRow';
import RowGroup from '../../data/RowGroup';
import CouponCard from '../../deals/CouponCard';
import Sheet from '../../overlays/Sheet';
import Notice from '../../ui/Notice';
import PreviewFrame from '../PreviewFrame';

/** A store-funded coupon as an admin sees it, with the button that revokes it. */
export default function StoreCouponSheet({ coupon, city, onClose }) {
  const { t } = useTranslation();
  const revokeCoupon = useRevokeCoupon(city.id, coupon.id);

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t('dealEditor.revoke.title'),
      message: t('dealEditor.revoke.message'),
      confirmLabel: t('dealEditor.revoke.confirm'),
      cancelLabel: t('dealEditor.end.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revokeCoupon.mutate(undefined, {
      onSuccess: () => {
        onClose();
        showToast({ message: t('dealEditor.revoke.done') });
      },
    });
  }

  const footer = (
    <Button
      variant="destructiveTinted"
      icon="stop-circle-outline"
      label={t('dealEditor.revoke.action')}
      loading={revokeCoupon.isPending}
      onPress={confirmRevocation}
    />
  );

  return (
    <Sheet
      title={t('dealEditor.storeCoupons.details')}
      footer={coupon.status !== 'revoked' && footer}
      onClose={onClose}
    >
      <PreviewFrame>
        <CouponCard coupon={coupon} timeZone={city.timeZone} />
      </PreviewFrame>
      <RowGroup>
        {['titleEn', 'titleAr']
          .filter((fieldName) => coupon[fieldName])
          .map((fieldName) => (
            <ListRow
              key={fieldName}
              icon="language"
              tone="secondary"
              title={coupon[fieldName]}
              subtitle={t(`catalog.fields.${fieldName}`)}
            />
          ))}
      </RowGroup>
      <Notice tone="info" icon="information-circle" message={t('dealEditor.storeCoupons.notice')} />
    </Sheet>
  );
}
