import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useErrorMessage } from '../../hooks/core/useErrorMessage';
import { useFormat } from '../../hooks/core/useFormat';
import { dequeueMessage, setMessageError } from '../../state/chatOutboxStore';
import { joinDetails } from '../../utils/text';
import Button from '../controls/Button';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

const STATE_ICONS = {
  pending: { name: 'time-outline', color: 'hint' },
  delivered: { name: 'checkmark', color: 'hint' },
  read: { name: 'checkmark-done', color: 'info' },
};

function FailureDetails({ message: { clientId, errorCode } }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const reason =
    errorCode === 'limit_reached' ? t('chat.limitReached') : getErrorMessage({ code: errorCode });
  return (
    <>
      <Text role="alert" variant="caption" color="error">
        {joinDetails(t('chat.states.failed'), reason)}
      </Text>
      <Row gap={null}>
        <Button
          compact
          variant="destructiveText"
          label={t('common.delete')}
          onPress={() => dequeueMessage(clientId)}
        />
        <Button
          compact
          variant="text"
          label={t('common.retry')}
          onPress={() => setMessageError(clientId, null)}
        />
      </Row>
    </>
  );
}

export default function MessageBubble({ message, timeZone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormat();
  const { state } = message;
  const isOwn = state !== 'received';

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
        <Text selectable variant="bodyLarge" color={isOwn ? 'onFill' : 'text'} style={styles.text}>
          {message.text}
        </Text>
      </View>
      {state === 'failed' ? (
        <FailureDetails message={message} />
      ) : (
        <Row gap="xs">
          <Text variant="caption" color="hint">
            {state === 'pending' ? t('chat.states.pending') : formatTime(message.sentAt, timeZone)}
          </Text>
          {isOwn && (
            <View accessible role="img" aria-label={t(`chat.states.${state}`)}>
              <Icon size={16} {...STATE_ICONS[state]} />
            </View>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  own: { borderBottomEndRadius: spacing.xs, backgroundColor: colors.primaryFill },
  received: {
    borderBottomStartRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The two parties may write in different languages.
  text: { writingDirection: 'auto' },
}));
