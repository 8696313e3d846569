import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { isolateLeftToRight } from '../../utils/text';
import BrandIllustration from '../brand/BrandIllustration';
import Button from '../controls/Button';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Shows who is signed in and opens the profile. For a guest, `user` is null and it opens sign-in. */
export default function AccountCard({ user }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  if (!user) {
    return (
      <Column gap="md" style={styles.guestCard}>
        <Column gap="xs" align="center">
          <BrandIllustration scale={0.65} />
          <Text variant="title" color="onFill" align="center" style={styles.guestTitle}>
            {t('account.guest.title')}
          </Text>
          <Text color="onFill" align="center">
            {t('account.guest.message')}
          </Text>
        </Column>
        <Button variant="inverse" label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
      </Column>
    );
  }
  return (
    <Card onPress={() => navigation.navigate('Profile')}>
      <Row gap="md">
        <Avatar name={user.name} size={60} />
        <Column grow>
          <Text variant="title" numberOfLines={2}>
            {user.name}
          </Text>
          <Text color="hint" numberOfLines={1} ellipsizeMode="middle">
            {isolateLeftToRight(user.phone ?? user.email)}
          </Text>
          <Text variant="label" color="primary">
            {t('account.editProfile')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="hint" />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  guestCard: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.primaryFill },
  guestTitle: { marginTop: spacing.sm },
}));
