import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ProfileFields from '../../../components/account/ProfileFields';
import Button from '../../../components/controls/Button';
import ListRow from '../../../components/data/ListRow';
import RowGroup from '../../../components/data/RowGroup';
import Screen from '../../../components/layout/Screen';
import Avatar from '../../../components/ui/Avatar';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import Text from '../../../components/ui/Text';
import { spacing } from '../../../constants/theme';
import { useUser } from '../../../hooks/account/useAccount';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import { useFormat } from '../../../hooks/core/useFormat';
import { getLocalDate } from '../../../utils/format';
import { isolateLeftToRight } from '../../../utils/text';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  const user = useUser();
  const { form, saveProfile } = useProfileForm({ name: user.name, contactPhone: user.contactPhone ?? '' });
  const signUpMonth = formatLocalDate(getLocalDate(user.createdAt), { month: 'long', year: 'numeric' });

  return (
    <Screen
      title={t('account.profile.title')}
      scroll
      footer={<Button label={t('common.save')} loading={form.isSubmitting} onPress={saveProfile} />}
    >
      <Column gap="sm" align="center" style={styles.summary}>
        <Avatar name={user.name} size={88} />
        <Text color="hint">{t('account.profile.memberSince', { date: signUpMonth })}</Text>
      </Column>
      <Card gap="lg">
        <ProfileFields form={form} />
      </Card>
      <RowGroup>
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={isolateLeftToRight(user.phone ?? user.email)}
          subtitle={t('account.profile.identity')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.md } });
