import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdatePartnerStatus } from '../../../hooks/admin/usePartners';
import { usePartnerText } from '../../../hooks/admin/usePartnerText';
import { showToast } from '../../../state/overlayStore';
import Button from '../../controls/Button';
import ReasonSheet from '../../forms/ReasonSheet';
import Row from '../../ui/Row';

/** The buttons that change the status of a pending, approved or suspended store or rider. */
export default function PartnerActions({ kind, partner, onDone }) {
  const { t } = useTranslation();
  const { getName, listReasonOptions } = usePartnerText();
  const [isAskingReason, setIsAskingReason] = useState(false);
  const name = getName(kind, partner);
  const refusedStatus = partner.status === 'pending' ? 'declined' : 'suspended';
  const updateStatus = useUpdatePartnerStatus(kind, partner.id, {
    onSuccess: ({ status }) => {
      setIsAskingReason(false);
      onDone?.();
      showToast({ message: t(`partners.changedTo.${status}`, { name }) });
    },
  });
  const askForReason = () => setIsAskingReason(true);

  return (
    <Row>
      {partner.status === 'pending' && (
        <Button grow variant="secondary" label={t('partners.decline')} onPress={askForReason} />
      )}
      {partner.status === 'approved' ? (
        <Button
          grow
          variant="secondary"
          icon="pause-circle-outline"
          label={t('partners.suspend')}
          onPress={askForReason}
        />
      ) : (
        <Button
          label={t(partner.status === 'pending' ? 'partners.approve' : 'partners.restore')}
          loading={updateStatus.isPending && updateStatus.variables.status === 'approved'}
          style={styles.mainButton}
          onPress={() => updateStatus.mutate({ status: 'approved' })}
        />
      )}
      {isAskingReason && (
        <ReasonSheet
          title={t(`partners.reasonSheet.${refusedStatus}.title`, { name })}
          message={t(`partners.reasonSheet.${refusedStatus}.${kind}`)}
          reasons={listReasonOptions(refusedStatus)}
          confirmLabel={t(`partners.reasonSheet.${refusedStatus}.confirm`)}
          loading={updateStatus.isPending}
          onSubmit={(reason) => updateStatus.mutate({ status: refusedStatus, reason })}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ mainButton: { flex: 1.6 } });
