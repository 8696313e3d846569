import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import IconButton from '../controls/IconButton';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Replaces the native header, which breaks on iOS when the direction flips at run time. */
export default function Header({ title, subtitle, hasBackButton, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      gap="xs"
      style={[
        styles.header,
        hasBackButton && styles.withBackButton,
        Boolean(subtitle) && styles.withSubtitle,
      ]}
    >
      {hasBackButton && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Column grow>
        {Boolean(title) && (
          <Text role="heading" variant={hasBackButton ? 'title' : 'headline'} numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text color="hint" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  withSubtitle: { paddingBottom: spacing.sm },
  withBackButton: { paddingStart: spacing.xs },
});
