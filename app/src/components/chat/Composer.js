import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import inputRules from '../../services/generated/inputRules.json';
import Chip from '../controls/Chip';
import IconButton from '../controls/IconButton';
import TextField from '../forms/TextField';
import HorizontalScroll from '../layout/HorizontalScroll';
import Row from '../ui/Row';

const MAX_MESSAGE_LENGTH = inputRules.MessageInput.text.maxLength;
const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;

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
      <Row align="flex-end">
        <TextField
          hideLabel
          multiline
          scrollEnabled
          label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          value={draft}
          maxLength={MAX_MESSAGE_LENGTH}
          showCount={draft.length > COUNTER_THRESHOLD}
          enterKeyHint="send"
          submitBehavior="submit"
          style={styles.field}
          inputStyle={styles.input}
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
  // The input grows with its text, up to four lines. Only a browser needs `fieldSizing` for that.
  input: { minHeight: CONTROL_HEIGHT - 2, maxHeight: 122, paddingVertical: 13, fieldSizing: 'content' },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
