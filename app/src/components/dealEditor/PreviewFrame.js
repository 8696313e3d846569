import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function PreviewFrame({ label, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.frame}>
      <Row gap="xs" style={styles.label}>
        <Icon name="eye-outline" size={16} color="secondary" />
        <Text variant="caption" weight="medium" color="secondary" grow>
          {label ?? t('dealEditor.preview')}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { padding: spacing.sm, borderRadius: radius.sheet, backgroundColor: colors.muted },
  label: { paddingHorizontal: spacing.sm },
}));
