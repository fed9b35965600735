import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';

interface SpendButtonProps {
  label: string;
  /** Disables the button and is shown above it. */
  disabledReason?: string;
  onPress(): void;
}

export function SpendButton({ label, disabledReason, onPress }: SpendButtonProps): ReactNode {
  return (
    <>
      {disabledReason !== undefined && (
        <Text aria-live="polite" variant="captionStrong" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      )}
      <Button label={label} isDisabled={disabledReason !== undefined} onPress={onPress} />
    </>
  );
}
