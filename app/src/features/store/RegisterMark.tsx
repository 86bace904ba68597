import { bareNumber } from '@notebook/domain/records/sameProduct';
import { registerMarkOf } from '@notebook/domain/stock/marks';
import type { ReactNode } from 'react';

import { useRegistrations } from '../../catalogue/useRegistrations';
import { StockMarkTag } from '../../components/store/StockMarks';
import { useToday } from '../../services/useToday';

export function RegisterMark({ regNo }: { regNo: string }): ReactNode {
  const today = useToday();
  const product = useRegistrations([regNo])[bareNumber(regNo)];
  const mark = product && registerMarkOf(product, today);
  return mark && <StockMarkTag mark={mark} />;
}
