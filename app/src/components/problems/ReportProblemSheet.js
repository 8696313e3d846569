import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/account/useAccount';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useReportProblem } from '../../hooks/problems/useProblems';
import { showToast } from '../../state/overlayStore';
import Button from '../controls/Button';
import OptionRow from '../controls/OptionRow';
import FieldError from '../forms/FieldError';
import FormField from '../forms/FormField';
import Sheet from '../overlays/Sheet';
import Column from '../ui/Column';
import Notice from '../ui/Notice';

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
      <Notice tone="info" icon="chatbubbles" message={t('problems.introduction', { number: order.number })} />
      <Column>
        {[...listCategories(role, order), 'other'].map((value) => (
          <OptionRow
            key={value}
            label={t(`problems.categories.${value}`)}
            checked={value === category.field.value}
            onPress={() => category.field.onChange(value)}
          />
        ))}
        <FieldError message={category.fieldState.error?.message} />
      </Column>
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
