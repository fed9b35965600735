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
