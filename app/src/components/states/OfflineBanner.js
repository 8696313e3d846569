import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import Notice from '../ui/Notice';

export default function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Notice icon="cloud-offline-outline" message={t('common.offline.banner')} style={styles.banner} />
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0, paddingHorizontal: spacing.lg } });
