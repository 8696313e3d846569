import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRecentSearchStore } from '../../state/recentSearchStore';
import Button from '../controls/Button';
import Chip from '../controls/Chip';
import HorizontalScroll from '../layout/HorizontalScroll';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function RecentSearches({ onSelect }) {
  const { t } = useTranslation();
  const { searches, clearSearches } = useRecentSearchStore();

  return (
    <View>
      <Row style={styles.title}>
        <Text role="heading" variant="subtitle" grow>
          {t('search.recent')}
        </Text>
        <Button compact variant="text" label={t('search.clearAll')} onPress={clearSearches} />
      </Row>
      <HorizontalScroll>
        {searches.map((text) => (
          <Chip key={text} icon="time-outline" label={text} onPress={() => onSelect(text)} />
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: -spacing.sm, paddingStart: spacing.lg, paddingEnd: spacing.xs },
});
