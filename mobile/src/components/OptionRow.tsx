import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

export function OptionRow({ isSelected, onSelect, ...props }: OptionRowProps): ReactNode {
  const icon = isSelected ? (
    <Icon name="check-circle" color="accentText" />
  ) : (
    <Icon name="radio-button-unchecked" color="inputBorder" />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <ListRow {...props} trailing={icon} />
    </Touchable>
  );
}
