import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../data/ListRow';

export default function PrivacyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield-checkmark"
      tone="secondary"
      title={t('privacy.title')}
      subtitle={t('privacy.link')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
