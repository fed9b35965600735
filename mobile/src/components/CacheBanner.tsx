import { formatRecentTime } from '@mohir-usta/common/dates';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useIsOnline } from '../hooks/useIsOnline';
import { StatusStrip } from './StatusStrip';

const SLOW_RESPONSE_MS = 2_000;

export type CachedQuery = Pick<UseQueryResult, 'dataUpdatedAt' | 'isError' | 'isFetching'>;

/** States the age of the data on screen while the server is unreachable, failing or slow. */
export function CacheBanner({
  query: { dataUpdatedAt, isError, isFetching },
}: {
  query: CachedQuery;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSlow = useDelayedFlag(isFetching, SLOW_RESPONSE_MS);
  if (dataUpdatedAt === 0) return null;

  const time = formatRecentTime(dataUpdatedAt);
  if (!isOnline) return <StatusStrip text={t('general.cache.offline', { time })} />;
  if (isSlow) return <StatusStrip isBusy text={t('general.cache.slow', { time })} />;
  if (isError && !isFetching) return <StatusStrip text={t('general.cache.failed', { time })} />;
  return null;
}
