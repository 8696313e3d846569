import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useErrorMessage } from '../../hooks/core/useErrorMessage';
import ProgressBar from '../data/ProgressBar';
import Screen from '../layout/Screen';
import EmptyState from '../states/EmptyState';
import Column from '../ui/Column';
import Notice from '../ui/Notice';

const ILLUSTRATIONS = { uploading: 'document', reading: 'magnifier', applying: 'shoppingBags' };

/** Without a `fraction` it shows a spinner. `error` is that of the last poll. */
export default function ImportProgress({ step, fraction, error }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const title = t(`catalogImport.steps.${step}.title`);

  return (
    <Screen scroll title={t('catalogImport.title')}>
      <EmptyState
        illustration={ILLUSTRATIONS[step]}
        title={title}
        message={t(`catalogImport.steps.${step}.message`)}
      >
        <Column gap="lg" style={styles.status}>
          {fraction === undefined ? (
            <ActivityIndicator aria-label={title} color={colors.primary} />
          ) : (
            <ProgressBar fraction={fraction} label={title} />
          )}
          {error && <Notice icon="cloud-offline-outline" message={getErrorMessage(error)} />}
        </Column>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'stretch', marginTop: spacing.xl },
});
