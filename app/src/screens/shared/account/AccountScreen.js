import { useTranslation } from 'react-i18next';

import AccountCard from '../../../components/account/AccountCard';
import CustomerLinks from '../../../components/account/CustomerLinks';
import PrivacyRow from '../../../components/account/PrivacyRow';
import VehicleCard from '../../../components/account/VehicleCard';
import Button from '../../../components/controls/Button';
import ListRow from '../../../components/data/ListRow';
import RowGroup from '../../../components/data/RowGroup';
import Screen from '../../../components/layout/Screen';
import Notice from '../../../components/ui/Notice';
import { useUser } from '../../../hooks/account/useAccount';

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Screen title={t('common.tabs.account')} scroll>
      {user?.isDeletionPending && (
        <Notice icon="time-outline" message={t('privacy.deletion.pendingNotice')}>
          <Button
            compact
            variant="text"
            label={t('common.view')}
            onPress={() => navigation.navigate('DataDeletion')}
          />
        </Notice>
      )}
      <AccountCard user={user} />
      {user?.role === 'rider' ? <VehicleCard /> : <CustomerLinks user={user} />}
      <RowGroup>
        <ListRow
          icon="settings"
          tone="secondary"
          title={t('settings.title')}
          subtitle={t('account.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
        <PrivacyRow />
      </RowGroup>
    </Screen>
  );
}
