import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../../state/overlayStore';
import { isolateLeftToRight } from '../../utils/text';

/** Returns a function that opens the dialer. A device without one, such as a tablet, shows the number instead. */
export function usePhoneCall() {
  const { t } = useTranslation();
  return (phone) =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast({ tone: 'info', icon: 'call', title: t('common.call'), message: isolateLeftToRight(phone) }),
    );
}
