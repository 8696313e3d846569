import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useConfig } from '../../hooks/core/useConfig';
import { usePhoneCall } from '../../hooks/core/usePhoneCall';
import { showToast } from '../../state/overlayStore';
import { isolateLeftToRight } from '../../utils/text';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Section from '../layout/Section';

/** The ways to reach the operator's support. It renders nothing if the server is configured with none. */
export default function SupportContacts() {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const { supportEmail, supportPhone } = useConfig().data ?? {};
  if (!supportEmail && !supportPhone) return null;

  const composeEmail = () =>
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showToast({ tone: 'info', icon: 'mail', message: t('account.support.noMailApp') }),
    );

  return (
    <Section title={t('account.support.title')}>
      <RowGroup>
        {Boolean(supportPhone) && (
          <ListRow
            icon="call"
            tone="success"
            title={t('account.support.call')}
            subtitle={isolateLeftToRight(supportPhone)}
            onPress={() => callPhone(supportPhone)}
          />
        )}
        {Boolean(supportEmail) && (
          <ListRow
            icon="mail"
            tone="info"
            title={t('account.support.email')}
            subtitle={isolateLeftToRight(supportEmail)}
            onPress={composeEmail}
          />
        )}
      </RowGroup>
    </Section>
  );
}
