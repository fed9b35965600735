import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardSegment } from './CardSegment';

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
