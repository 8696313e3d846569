import { useTranslation } from 'react-i18next';

import TopicCard from '../../../components/account/TopicCard';
import IntroCard from '../../../components/layout/IntroCard';
import Screen from '../../../components/layout/Screen';

const TOPICS = [
  { key: 'stored', icon: 'folder-open', tone: 'primary', statementKeys: ['account', 'activity', 'partners'] },
  { key: 'location', icon: 'location', tone: 'info', statementKeys: ['customer', 'rider'] },
  { key: 'sharing', icon: 'people', tone: 'warning', statementKeys: ['store', 'rider', 'reviews', 'team'] },
  { key: 'security', icon: 'lock-closed', tone: 'success', statementKeys: ['transit', 'cards', 'expiry'] },
  { key: 'deletion', icon: 'trash', tone: 'error', statementKeys: ['request', 'totals', 'fingerprint'] },
];

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')} scroll>
      <IntroCard art="shield" title={t('privacy.introTitle')} message={t('privacy.introMessage')} />
      {TOPICS.map(({ key, icon, tone, statementKeys }) => (
        <TopicCard
          key={key}
          icon={icon}
          tone={tone}
          title={t(`privacy.topics.${key}.title`)}
          statements={statementKeys.map((statementKey) => t(`privacy.topics.${key}.${statementKey}`))}
        />
      ))}
    </Screen>
  );
}
