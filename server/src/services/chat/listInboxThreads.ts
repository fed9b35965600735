import { selectPage } from '../../database/pagination.js';
import type { InboxQuery, InboxThread } from '../../schemas/chat.js';
import type { Page } from '../../schemas/pagination.js';
import { createSearchPatterns } from '../../text/search.js';
import { USER_SEARCH_CONDITION } from '../accounts/installerQueries.js';

const PREVIEW_LENGTH = 120;

const SELECT_THREADS = `
  SELECT t.user_id AS id, u.full_name AS "fullName", t.unanswered_since AS "unansweredSince",
    (SELECT count(*) FROM chat_messages
     WHERE thread_id = t.user_id AND created_at >= t.unanswered_since) AS "unansweredCount",
    (SELECT left(text, ${PREVIEW_LENGTH}) FROM chat_messages
     WHERE thread_id = t.user_id AND created_at = t.last_message_at) AS "lastMessageText",
    t.last_message_at AS "lastMessageAt"
  FROM chat_threads t JOIN users u ON u.id = t.user_id`;

const CLAUSES_BY_STATE = {
  unanswered: {
    condition: 't.unanswered_since IS NOT NULL',
    timeColumn: 't.unanswered_since',
    direction: 'ASC',
  },
  answered: {
    condition: 't.unanswered_since IS NULL',
    timeColumn: 't.last_message_at',
    direction: 'DESC',
  },
} as const;

export function listInboxThreads(query: InboxQuery): Promise<Page<InboxThread>> {
  const { condition, timeColumn, direction } = CLAUSES_BY_STATE[query.state];
  return selectPage<InboxThread>(
    {
      select: SELECT_THREADS,
      where: `${condition} AND ($textPattern::text IS NULL OR ${USER_SEARCH_CONDITION})`,
      parameters: { ...createSearchPatterns(query.search) },
      sortColumns: [timeColumn, 't.user_id'],
      direction,
      getSortTime: (thread) => thread.unansweredSince ?? thread.lastMessageAt,
    },
    query,
  );
}
