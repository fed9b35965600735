import { z } from 'zod';
import { NOTIFICATION_TYPES } from '../models/Notification.js';

export const notificationSchema = z
  .object({
    id: z.string(),
    type: z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' }),
    refId: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    readAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Notification' });
export type NotificationView = z.output<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const readInputSchema = z
  .object({ readUntil: z.iso.datetime({ offset: true }) })
  .meta({ id: 'NotificationReadInput' });

export const PUSH_PLATFORMS = ['android', 'ios'] as const;

export const pushTokenInputSchema = z
  .object({
    token: z.string().regex(/^[!-~]{1,1024}$/, 'must be 1 to 1024 printable ASCII characters'),
    platform: z.enum(PUSH_PLATFORMS),
  })
  .meta({ id: 'PushTokenInput' });
export type PushTokenInput = z.output<typeof pushTokenInputSchema>;
