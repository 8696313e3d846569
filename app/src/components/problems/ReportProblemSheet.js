import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUser } from '../../hooks/account/useAccount';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useReportProblem } from '../../hooks/problems/useProblems';
import { showToast } from '../../state/overlayStore';
import Button from '../controls/Button';
import ChoiceTile from '../controls/ChoiceTile';
import FieldError from '../forms/FieldError';
import FormField from '../forms/FormField';
import Sheet from '../overlays/Sheet';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ICONS_BY_CATEGORY = {
  missing_items: 'bag-remove',
  wrong_items: 'swap-horizontal',
  damaged: 'water',
  late: 'time',
  not_received: 'close-circle',
  payment: 'card',
  customer_unreachable: 'call',
  wrong_address: 'location',
  pin_unavailable: 'keypad',
  vehicle_trouble: 'construct',
  other: 'chatbubble-ellipses',
};

function listCategories(role, order) {
  if (role === 'rider') {
    const pinCategories = order.isPinRequired ? ['pin_unavailable'] : [];
    return [
      'customer_unreachable',
      'wrong_address',
      ...pinCategories,
      'payment',
      'damaged',
      'vehicle_trouble',
    ];
  }
  if (order.status !== 'delivered')
    return order.finishedAt ? ['payment'] : ['late', 'wrong_address', 'payment'];
  const itemCategories = order.kind === 'goods' ? ['missing_items', 'wrong_items'] : [];
  return [...itemCategories, 'damaged', 'not_received', 'late', 'payment'];
}

/** Lets the signed-in customer or rider report a problem with `order` to an admin. */
export default function ReportProblemSheet({ order, onClose }) {
  const { t } = useTranslation();
  const role = useUser()?.role;
  const reportProblem = useReportProblem(order.id);
  const form = useApiForm({ schemaName: 'ProblemInput', defaultValues: { category: null, description: '' } });
  const category = useController({
    control: form.control,
    name: 'category',
    rules: { required: t('problems.categoryRequired') },
  });

  const submitReport = form.createSubmitHandler(async (problem) => {
    await reportProblem.mutateAsync(problem);
    onClose();
    showToast({ message: t('problems.sent') });
  });

  return (
    <Sheet
      title={t('problems.title')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={<Button label={t('problems.send')} loading={form.isSubmitting} onPress={submitReport} />}
      onClose={onClose}
    >
      <Text color="secondary">{t('problems.introduction', { number: order.number })}</Text>
      <Row role="radiogroup" aria-label={t('problems.title')} align="stretch" wrap>
        {[...listCategories(role, order), 'other'].map((value) => (
          <ChoiceTile
            key={value}
            icon={ICONS_BY_CATEGORY[value]}
            label={t(`problems.categories.${value}`)}
            selected={value === category.field.value}
            style={styles.category}
            onPress={() => category.field.onChange(value)}
          />
        ))}
      </Row>
      <FieldError message={category.fieldState.error?.message} />
      <FormField
        multiline
        showCount
        form={form}
        name="description"
        label={t('problems.description')}
        placeholder={t('problems.descriptionPlaceholder')}
        rule={{ required: category.field.value === 'other' }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ category: { flexBasis: '45%' } });
