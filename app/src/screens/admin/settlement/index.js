import SettlementAccountScreen from './SettlementAccountScreen';
import SettlementScreen from './SettlementScreen';

export const settlementScreens = { Settlement: SettlementScreen, SettlementAccount: SettlementAccountScreen };
