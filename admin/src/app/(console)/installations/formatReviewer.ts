import { formatDateTime } from '@mohir-usta/common/dates';
import type { InstallationReview } from '@/api/generated/types.gen';

/** An installation that was rejected by an account deletion has a time but no reviewer. */
export function formatReviewer({ reviewerName, reviewedAt }: InstallationReview): string {
  return [reviewerName, reviewedAt && formatDateTime(reviewedAt)].filter(Boolean).join(' · ');
}
