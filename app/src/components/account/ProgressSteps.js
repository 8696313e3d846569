import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

const APPEARANCES = {
  done: { icon: 'checkmark-circle', color: 'success' },
  current: { icon: 'radio-button-on', color: 'primary' },
  failed: { icon: 'close-circle', color: 'error' },
  upcoming: { icon: 'ellipse-outline', color: 'hint' },
};

/** A vertical timeline of `steps`, each `{ title, detail, state }`. `state` is a key of APPEARANCES. */
export default function ProgressSteps({ steps }) {
  const styles = useStyles();
  return (
    <Card gap={null}>
      {steps.map(({ title, detail, state }, index) => {
        const { icon, color } = APPEARANCES[state];
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} accessible gap="md" align="stretch">
            <Column align="center">
              <Icon name={icon} size={24} color={color} />
              {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
            </Column>
            <Column grow style={!isLast && styles.spacedText}>
              <Text
                variant={state === 'current' ? 'subtitle' : 'bodyLarge'}
                color={state === 'upcoming' ? 'hint' : 'text'}
              >
                {title}
              </Text>
              {Boolean(detail) && (
                <Text variant="caption" weight="medium" color={color}>
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.success },
  spacedText: { paddingBottom: spacing.lg },
}));
