import { useTranslation } from 'react-i18next';

import AccountCard from '../../../components/account/AccountCard';
import NotificationSettings from '../../../components/account/NotificationSettings';
import PrivacyRow from '../../../components/account/PrivacyRow';
import SupportContacts from '../../../components/account/SupportContacts';
import ArtSelector from '../../../components/controls/ArtSelector';
import Button from '../../../components/controls/Button';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import ListRow from '../../../components/data/ListRow';
import RowGroup from '../../../components/data/RowGroup';
import Screen from '../../../components/layout/Screen';
import Section from '../../../components/layout/Section';
import { useUser } from '../../../hooks/account/useAccount';
import { useSignOut } from '../../../hooks/account/useSignOut';
import { useSettingsStore } from '../../../state/settingsStore';

const LANGUAGES = ['en', 'ar'];
const ART_BY_THEME = { light: 'sun', dark: 'crescent', system: 'phone' };

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const { language, theme, changeSettings } = useSettingsStore();
  const confirmSignOut = useSignOut();
  // Store operators and applicants have no tab that leads to their profile.
  const hasProfileLink =
    user !== null &&
    (user.role === 'store_operator' || (user.role === 'rider' && user.approvalStatus !== 'approved'));

  return (
    <Screen title={t('settings.title')} scroll>
      {hasProfileLink && <AccountCard user={user} />}
      <Section title={t('settings.language')}>
        <SegmentedControl
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onChange={(value) => changeSettings({ language: value })}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <ArtSelector
          options={Object.entries(ART_BY_THEME).map(([value, art]) => ({
            value,
            art,
            label: t(`settings.themes.${value}`),
          }))}
          value={theme}
          onChange={(value) => changeSettings({ theme: value })}
        />
      </Section>
      {user && <NotificationSettings user={user} />}
      <SupportContacts />
      <Section title={t('settings.data')}>
        <RowGroup>
          <PrivacyRow />
          {user && user.role !== 'admin' && (
            <ListRow
              icon="trash"
              tone="error"
              title={t('privacy.deletion.title')}
              subtitle={t(
                user.isDeletionPending ? 'privacy.deletion.pendingNotice' : 'privacy.deletion.hint',
              )}
              onPress={() => navigation.navigate('DataDeletion')}
            />
          )}
        </RowGroup>
      </Section>
      {user && (
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t('settings.signOut.action')}
          onPress={confirmSignOut}
        />
      )}
    </Screen>
  );
}
