import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../hooks/core/useIsOnline';
import { useAcceptOffer, useDeclineOffer } from '../../../hooks/rider/useOffers';
import Button from '../../controls/Button';
import EmptyState from '../../states/EmptyState';
import QueryView from '../../states/QueryView';
import Skeleton from '../../states/Skeleton';
import SectionTitle from '../../ui/SectionTitle';
import OfferCard from './OfferCard';

export default function OfferList({ query, hasPermission, onAccepted }) {
  const { t } = useTranslation();
  const acceptOffer = useAcceptOffer(onAccepted);
  const declineOffer = useDeclineOffer();
  const emptyState = useIsOnline() && hasPermission ? 'empty' : 'paused';

  function renderOffer(offer) {
    const isAccepting = acceptOffer.isPending && acceptOffer.variables === offer.id;
    const isDeclining = declineOffer.isPending && declineOffer.variables === offer.id;
    return (
      <OfferCard key={offer.id} offer={offer}>
        <Button
          variant="secondary"
          label={t('rider.offers.decline')}
          loading={isDeclining}
          disabled={acceptOffer.isPending}
          style={styles.decline}
          onPress={() => declineOffer.mutate(offer.id)}
        />
        <Button
          grow
          label={t('rider.offers.accept')}
          loading={isAccepting}
          disabled={!hasPermission || isDeclining || (acceptOffer.isPending && !isAccepting)}
          onPress={() => acceptOffer.mutate(offer.id)}
        />
      </OfferCard>
    );
  }

  return (
    <QueryView query={query} skeleton={<Skeleton height={320} shape="card" />}>
      {(offers) =>
        offers.length === 0 ? (
          <EmptyState
            illustration={emptyState === 'paused' ? 'hourglass' : 'bell'}
            title={t(`rider.offers.${emptyState}.title`)}
            message={t(`rider.offers.${emptyState}.message`)}
          />
        ) : (
          <>
            <SectionTitle title={t('rider.offers.heading', { count: offers.length })} />
            {offers.map(renderOffer)}
          </>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ decline: { minWidth: '36%' } });
