import { useTranslation } from 'react-i18next';

import { usePhoneCall } from '../../hooks/core/usePhoneCall';
import { isolateLeftToRight, joinDetails } from '../../utils/text';
import IconButton from '../controls/IconButton';
import ListRow from '../data/ListRow';

/** A person or store in a RowGroup, with a call button if there is a `phone`. */
export default function ContactRow({ icon, tone, label, name, phone, email }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const title = name || t('admin.deletedUser');
  const address = phone ?? email;

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={joinDetails(label, address && isolateLeftToRight(address))}
    >
      {Boolean(phone) && (
        <IconButton
          variant="tinted"
          icon="call-outline"
          label={t('admin.call', { name: title })}
          onPress={() => callPhone(phone)}
        />
      )}
    </ListRow>
  );
}
