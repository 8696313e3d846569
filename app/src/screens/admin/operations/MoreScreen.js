import { useTranslation } from 'react-i18next';

import AccountCard from '../../../components/account/AccountCard';
import ChoiceTile from '../../../components/controls/ChoiceTile';
import ListRow from '../../../components/data/ListRow';
import RowGroup from '../../../components/data/RowGroup';
import Screen from '../../../components/layout/Screen';
import Row from '../../../components/ui/Row';
import { useUser } from '../../../hooks/account/useAccount';

const LINKS = [
  { routeName: 'Settlement', textKey: 'settlement', icon: 'cash', tone: 'success' },
  { routeName: 'AdminReviews', textKey: 'reviews', icon: 'star', tone: 'warning' },
  { routeName: 'AuditLog', textKey: 'audit', icon: 'reader', tone: 'info' },
  { routeName: 'Settings', textKey: 'settings', icon: 'settings', tone: 'secondary' },
];

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const createOpenHandler = (routeName, params) => () => navigation.navigate(routeName, params);

  return (
    <Screen scroll title={t('common.tabs.more')}>
      <AccountCard user={user} />
      <Row align="stretch">
        <ChoiceTile
          role="button"
          art="receipt"
          label={t('common.tabs.orders')}
          onPress={createOpenHandler('OrderSearch')}
        />
        <ChoiceTile
          role="button"
          art="store"
          label={t('partners.stores.title')}
          onPress={createOpenHandler('Partners', { kind: 'stores' })}
        />
        <ChoiceTile
          role="button"
          art="scooter"
          label={t('partners.riders.title')}
          onPress={createOpenHandler('Partners', { kind: 'riders' })}
        />
      </Row>
      <RowGroup>
        {LINKS.map(({ routeName, textKey, ...iconProps }) => (
          <ListRow
            key={routeName}
            title={t(`admin.more.${textKey}`)}
            subtitle={t(`admin.more.${textKey}Hint`)}
            onPress={createOpenHandler(routeName)}
            {...iconProps}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
