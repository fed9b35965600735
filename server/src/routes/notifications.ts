import {
  notificationSchema,
  pushTokenInputSchema,
  readInputSchema,
  unreadCountSchema,
} from '../schemas/notifications.js';
import { createPageSchema, pageQuerySchema } from '../schemas/pagination.js';
import { noContentSchema } from '../schemas/responses.js';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from '../services/notifications/notificationQueries.js';
import { registerPushToken } from '../services/notifications/pushTokens.js';
import { defineRoute } from './defineRoute.js';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List own notifications and those of the region's open requests, newest first",
    access: 'installer',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handler: ({ session, query }) => listNotifications(session.user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'getUnreadNotificationCount',
    summary: 'Count unread notifications',
    access: 'installer',
    response: unreadCountSchema,
    handler: ({ session }) => countUnreadNotifications(session.user),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark the notifications created up to readUntil as read',
    access: 'installer',
    body: readInputSchema,
    response: noContentSchema,
    handler: ({ context, session, body }) =>
      markNotificationsRead(context, session.user.id, new Date(body.readUntil)),
  }),
  defineRoute({
    method: 'put',
    path: '/push-token',
    operationId: 'registerPushToken',
    summary: "Set the session's native device token",
    access: 'installer',
    body: pushTokenInputSchema,
    response: noContentSchema,
    handler: ({ session, body }) => registerPushToken(session.id, body),
  }),
];
