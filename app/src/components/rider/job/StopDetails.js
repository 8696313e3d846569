import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { getNextStop } from '../../../utils/rider/job';
import { isolateText } from '../../../utils/text';
import ChatButton from '../../chat/ChatButton';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Text from '../../ui/Text';
import ReadinessTag from '../ReadinessTag';

export default function StopDetails({ job }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const stop = getNextStop(job);
  const isStore = stop.party === 'store';
  const [title, details] = isStore ? [getTranslation(job.store), stop.line] : [stop.line, stop.notes];
  const contactName = stop.party === 'recipient' ? job.parcel.recipientName : job.customerName;

  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        <Column grow>
          <Text variant="title">{isolateText(title)}</Text>
          {Boolean(details) && <Text color="secondary">{isolateText(details)}</Text>}
        </Column>
        <ChatButton order={job} />
      </Row>
      <Row wrap>
        <Tag icon="receipt-outline" label={t('common.orderNumber', { number: job.number })} />
        {Boolean(contactName) && <Tag icon="person-outline" label={contactName} />}
        {isStore && <ReadinessTag isReady={job.status === 'ready'} readyAt={job.readyAt} />}
      </Row>
    </Column>
  );
}
