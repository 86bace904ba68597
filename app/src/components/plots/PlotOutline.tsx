import { landOn, type Plot } from '@notebook/domain/farms/plot';
import { boundsOf } from '@notebook/domain/outlines/ground';
import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { readOutline } from '../../database/queries/outlines';
import { useFarmQuery } from '../../database/useLiveQuery';
import { fitInto, outlinePath } from '../../describe/outlinePath';
import { useColors } from '../../ui/theme';

const sides = { chip: 24, row: 40, page: 64 };

type Props = { plot: Plot; day: Day; size?: keyof typeof sides };

/** Reads its own outline, so a long list reads only those in sight. With none it keeps a row's names in line. */
export function PlotOutline({ plot, day, size = 'row' }: Props): ReactNode {
  const colors = useColors();
  const { sigpacRef } = landOn(plot, day);
  const geometry = useFarmQuery(readOutline, plot.farmId, { id: plot.id, sigpacRef });
  const square = { width: sides[size], height: sides[size] };
  if (geometry === null) return size === 'row' && <View style={square} />;

  return (
    <View aria-hidden style={square}>
      <Svg {...square}>
        <Path
          d={outlinePath(geometry, fitInto({ ...square, margin: 2 }, boundsOf(geometry)))}
          fill={colors.primaryContainer}
          fillRule="evenodd"
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
