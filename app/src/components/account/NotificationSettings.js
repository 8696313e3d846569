import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '../../hooks/account/useAccount';
import Toggle from '../controls/Toggle';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Section from '../layout/Section';

const ICONS_BY_FIELD = { notifyOffers: 'flash', notifyOrders: 'receipt', notifyChat: 'chatbubble-ellipses' };
const FIELDS_BY_ROLE = {
  customer: ['notifyOrders', 'notifyChat'],
  rider: ['notifyOffers', 'notifyOrders', 'notifyChat'],
  store_operator: ['notifyOrders'],
};

function NotificationRow({ fieldName, isEnabled }) {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();
  const title = t(`settings.notifications.${fieldName}.title`);

  return (
    <ListRow
      icon={ICONS_BY_FIELD[fieldName]}
      title={title}
      subtitle={t(`settings.notifications.${fieldName}.hint`)}
    >
      <Toggle
        label={title}
        value={updateAccount.isPending ? updateAccount.variables[fieldName] : isEnabled}
        onChange={(value) => updateAccount.mutate({ [fieldName]: value })}
      />
    </ListRow>
  );
}

/** A toggle for each kind of notification that the role of `user` receives. */
export default function NotificationSettings({ user }) {
  const { t } = useTranslation();
  const fieldNames = FIELDS_BY_ROLE[user.role];

  if (!fieldNames) return null;
  return (
    <Section title={t('settings.notifications.title')}>
      <RowGroup>
        {fieldNames.map((fieldName) => (
          <NotificationRow key={fieldName} fieldName={fieldName} isEnabled={user[fieldName]} />
        ))}
      </RowGroup>
    </Section>
  );
}
