import type { ReactNode } from 'react';
import type { ReviewQueueItem } from '@/api/generated/types.gen';
import { useInstallation } from '@/api/installations';

/** Keeps an upcoming installation's details and photos in memory. */
export function InstallationPrefetch({ item }: { item: ReviewQueueItem }): ReactNode {
  useInstallation(item.id);
  return item.photoUrls.map((photoUrl) => <img key={photoUrl} src={photoUrl} alt="" hidden />);
}
