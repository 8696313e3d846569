import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../account/useAccount';
import { useFormat } from '../core/useFormat';
import { useRepeatingAlert } from '../core/useRepeatingAlert';
import { useBanner } from '../notifications/useBanner';

/** Sounds the alert while there are `offers`, and shows a banner for each new one. */
export function useOfferAlerts(offers) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const showBanner = useBanner();
  const newestOffer = useUser()?.notifyOffers ? offers.at(-1) : undefined;
  const newestOfferId = newestOffer?.id;

  const announceOffer = useEffectEvent(() =>
    showBanner({
      title: t('rider.offers.heading', { count: 1 }),
      message: t('notifications.rider.newOffer', { pay: formatPrice(newestOffer.pay, newestOffer.currency) }),
      icon: 'flash',
      route: { name: 'Offers', isTab: true },
    }),
  );

  useRepeatingAlert(newestOffer !== undefined);
  useEffect(() => {
    if (newestOfferId) announceOffer();
  }, [newestOfferId]);
}
