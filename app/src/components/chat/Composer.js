import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import Chip from '../controls/Chip';
import IconButton from '../controls/IconButton';
import TextField from '../forms/TextField';
import HorizontalScroll from '../layout/HorizontalScroll';
import Row from '../ui/Row';

const MAX_MESSAGE_LENGTH = 1000;
const COUNTER_THRESHOLD = 900;

export default function Composer({ role, onSend }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const quickReplies = Object.values(t(`chat.quickReplies.${role}`, { returnObjects: true }));
  useDiscardGuard(text !== '');

  function sendDraft() {
    if (text === '') return;
    onSend(text);
    setDraft('');
  }

  return (
    <>
      <HorizontalScroll style={styles.quickReplies}>
        {quickReplies.map((reply) => (
          <Chip key={reply} label={reply} onPress={() => onSend(reply)} />
        ))}
      </HorizontalScroll>
      <Row>
        <TextField
          hideLabel
          label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          value={draft}
          maxLength={MAX_MESSAGE_LENGTH}
          showCount={draft.length > COUNTER_THRESHOLD}
          enterKeyHint="send"
          submitBehavior="submit"
          style={styles.field}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
        />
        <IconButton
          variant="filled"
          icon="send"
          label={t('chat.send')}
          disabled={text === ''}
          style={styles.sendButton}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  quickReplies: { marginHorizontal: -spacing.lg },
  field: { flex: 1 },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
