import { useTranslation } from 'react-i18next';

import { useIsShortWindow } from '../../../hooks/core/useIsShortWindow';
import { formatNumber } from '../../../utils/format';
import StatTiles from '../../data/StatTiles';
import Notice from '../../ui/Notice';
import AttentionSection from './AttentionSection';
import HourlyOrdersCard from './HourlyOrdersCard';
import RidersSection from './RidersSection';

export default function LiveBoard({ board, city }) {
  const { t } = useTranslation();
  const { averageDeliveryMinutes: minutes } = board;
  const stats = [
    { label: t('admin.live.activeOrders'), value: formatNumber(board.activeOrderCount) },
    { label: t('admin.live.ridersOnline'), value: formatNumber(board.onlineRiderCount) },
    {
      label: t('admin.live.toTheDoor'),
      value: minutes === null ? '–' : t('admin.live.shortMinutes', { minutes }),
    },
  ];
  const showsFlagsFirst = useIsShortWindow() && board.flaggedOrders.length > 0;
  const chart = <HourlyOrdersCard board={board} timeZone={city.timeZone} />;

  return (
    <>
      {!city.active && <Notice icon="moon-outline" message={t('admin.live.cityInactive')} />}
      <StatTiles stats={stats} />
      {!showsFlagsFirst && chart}
      <AttentionSection board={board} timeZone={city.timeZone} />
      {showsFlagsFirst && chart}
      <RidersSection board={board} city={city} />
    </>
  );
}
