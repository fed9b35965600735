import { getErrorText } from '@mohir-usta/common/apiErrors';
import type { ReactNode } from 'react';
import { Notice } from './Notice';

/** The Uzbek text of a failed request, or nothing without an error. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger" text={getErrorText(error)} />;
}
