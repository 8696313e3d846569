import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import inputRules from '../../services/generated/inputRules.json';
import Button from '../controls/Button';
import OptionCard from '../controls/OptionCard';
import Sheet from '../overlays/Sheet';
import Column from '../ui/Column';
import Text from '../ui/Text';
import FieldError from './FieldError';
import TextField from './TextField';

const OTHER = 'other';

/**
 * Asks for one of `reasons`, each `{ value, label }`, or for typed text, and passes it to `onSubmit`.
 * The caller closes the sheet on success, so a failure keeps the input. `children` go below the reasons.
 */
export default function ReasonSheet({
  title,
  message,
  reasons,
  confirmLabel,
  otherLabel,
  fieldLabel,
  isDestructive = true,
  loading = false,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(null);
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isTyped = selectedValue === OTHER;
  const reason = isTyped ? text.trim() : selectedValue;
  const isInvalid = hasSubmitted && !reason;

  function submitReason() {
    setHasSubmitted(true);
    return reason ? onSubmit(reason) : undefined;
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isTyped && reason !== ''}
      footer={
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          loading={loading}
          onPress={submitReason}
        />
      }
      onClose={onClose}
    >
      {Boolean(message) && <Text color="secondary">{message}</Text>}
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {[...reasons, { value: OTHER, label: otherLabel ?? t('orders.reasonSheet.other') }].map(
          ({ value, label }) => (
            <OptionCard
              key={value}
              label={label}
              checked={value === selectedValue}
              onPress={() => setSelectedValue(value)}
            />
          ),
        )}
      </Column>
      {isTyped ? (
        <TextField
          autoFocus
          multiline
          showCount
          label={fieldLabel ?? t('orders.reasonSheet.label')}
          value={text}
          maxLength={inputRules.OrderStatusUpdate.reason.maxLength}
          error={isInvalid ? t('common.validation.required') : undefined}
          onChangeText={setText}
        />
      ) : (
        <FieldError message={isInvalid && t('errors.reason_required')} />
      )}
      {children}
    </Sheet>
  );
}
