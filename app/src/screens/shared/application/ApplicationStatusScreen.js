import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ProgressSteps from '../../../components/account/ProgressSteps';
import SupportContacts from '../../../components/account/SupportContacts';
import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import FormCard from '../../../components/editors/FormCard';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import Text from '../../../components/ui/Text';
import { spacing } from '../../../constants/theme';
import { useReloadAccount, useUpdateAccount, useUser } from '../../../hooks/account/useAccount';
import { usePartnerText } from '../../../hooks/admin/usePartnerText';
import { isolateText } from '../../../utils/text';

const FORM_ROUTES_BY_ROLE = { rider: 'RiderApplication', store_operator: 'StoreApplication' };
const LAYOUTS_BY_STATUS = {
  new: { illustration: 'clipboard', applyState: 'current', reviewState: 'upcoming', canChangeRole: true },
  pending: { illustration: 'hourglass', applyState: 'done', reviewState: 'current' },
  declined: { illustration: 'warning', applyState: 'done', reviewState: 'failed', canChangeRole: true },
  suspended: { illustration: 'noEntry' },
};

/** What a rider or store operator sees instead of their tabs while not approved. */
export default function ApplicationStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const { role, approvalStatus, approvalReason } = useUser();
  const { getReasonText } = usePartnerText();
  const reloadAccount = useReloadAccount();
  const updateAccount = useUpdateAccount();
  const status = approvalStatus ?? 'new';
  const isSuspended = status === 'suspended';
  const { illustration, applyState, reviewState, canChangeRole } = LAYOUTS_BY_STATUS[status];

  const footer = !isSuspended && (
    <>
      <Button
        variant={status === 'pending' ? 'secondary' : 'primary'}
        label={t(`account.application.${status}.action`)}
        onPress={() => navigation.navigate(FORM_ROUTES_BY_ROLE[role])}
      />
      {canChangeRole && (
        <Button
          compact
          variant="text"
          label={t('account.application.becomeCustomer')}
          loading={updateAccount.isPending}
          onPress={() => updateAccount.mutate({ role: 'customer' })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t(`account.application.titles.${role}`)}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      scroll
      footer={footer}
      onRefresh={reloadAccount}
    >
      <View style={styles.summary}>
        <View>
          <EmptyState
            illustration={illustration}
            title={t(`account.application.${status}.title`)}
            message={t(`account.application.${status}.message`)}
          />
        </View>
        {Boolean(approvalReason) && (
          <FormCard icon="chatbox-ellipses" tone="error" title={t('account.application.reason')}>
            <Text variant="bodyLarge">{isolateText(getReasonText(approvalReason))}</Text>
          </FormCard>
        )}
      </View>
      {!isSuspended && (
        <ProgressSteps
          steps={[
            { title: t('account.application.steps.apply'), state: applyState },
            { title: t('account.application.steps.review'), state: reviewState },
            { title: t(`account.application.steps.${role}`), state: 'upcoming' },
          ]}
        />
      )}
      {(isSuspended || status === 'declined') && <SupportContacts />}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm } });
