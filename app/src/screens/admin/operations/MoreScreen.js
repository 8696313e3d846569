import { useTranslation } from 'react-i18next';

import AccountCard from '../../../components/account/AccountCard';
import ArtTile from '../../../components/account/ArtTile';
import ListRow from '../../../components/data/ListRow';
import RowGroup from '../../../components/data/RowGroup';
import Screen from '../../../components/layout/Screen';
import Row from '../../../components/ui/Row';
import { useUser } from '../../../hooks/account/useAccount';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const createOpenHandler = (routeName, params) => () => navigation.navigate(routeName, params);

  return (
    <Screen scroll title={t('common.tabs.more')}>
      <AccountCard user={user} />
      <Row align="stretch">
        <ArtTile art="receipt" label={t('common.tabs.orders')} onPress={createOpenHandler('OrderSearch')} />
        <ArtTile
          art="store"
          label={t('partners.stores.title')}
          onPress={createOpenHandler('Partners', { kind: 'stores' })}
        />
        <ArtTile
          art="scooter"
          label={t('partners.riders.title')}
          onPress={createOpenHandler('Partners', { kind: 'riders' })}
        />
      </Row>
      <RowGroup>
        <ListRow
          icon="cash"
          tone="success"
          title={t('admin.more.settlement')}
          subtitle={t('admin.more.settlementHint')}
          onPress={createOpenHandler('Settlement')}
        />
        <ListRow
          icon="star"
          tone="warning"
          title={t('partners.reviews.title')}
          subtitle={t('admin.more.reviewsHint')}
          onPress={createOpenHandler('AdminReviews')}
        />
        <ListRow
          icon="reader"
          tone="info"
          title={t('admin.audit.title')}
          subtitle={t('admin.more.auditHint')}
          onPress={createOpenHandler('AuditLog')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="settings"
          tone="secondary"
          title={t('settings.title')}
          subtitle={t('admin.more.settingsHint')}
          onPress={createOpenHandler('Settings')}
        />
      </RowGroup>
    </Screen>
  );
}
