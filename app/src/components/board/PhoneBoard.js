import { useTranslation } from 'react-i18next';

import { BOARD_COLUMNS, countColumnOrders } from '../../utils/orders/board';
import ChipSelector from '../controls/ChipSelector';
import BoardColumn from './BoardColumn';

/** One `column` of the board at a time. Accepting the last new order opens the column that it moves to. */
export default function PhoneBoard({ query, column, onColumnChange }) {
  const { t } = useTranslation();
  const options = BOARD_COLUMNS.map((value) => {
    const [title, orderCount] = [t(`board.columns.${value}`), countColumnOrders(query.data, value)];
    return { value, label: orderCount > 0 ? `${title} ${orderCount}` : title };
  });
  const hasOneNewOrder = column === 'new' && countColumnOrders(query.data, column) === 1;

  return (
    <>
      <ChipSelector options={options} value={column} onChange={onColumnChange} />
      <BoardColumn
        key={column}
        query={query}
        columns={[column]}
        onAdvanced={hasOneNewOrder ? () => onColumnChange('preparing') : undefined}
      />
    </>
  );
}
