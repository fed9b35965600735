import { useRef, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';

export const IMAGE_MEDIA_TYPES = 'image/jpeg,image/png,image/webp';

interface FileButtonProps extends ComponentProps<typeof Button> {
  accept: string;
  onFile(file: File): void;
}

/** A button that opens the system's file picker. */
export function FileButton({ accept, onFile, ...buttonProps }: FileButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...buttonProps} onClick={() => inputRef.current?.click()} />
      <input
        hidden
        ref={inputRef}
        type="file"
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) onFile(file);
          // Choosing the same file again must fire another change event.
          target.value = '';
        }}
      />
    </>
  );
}
