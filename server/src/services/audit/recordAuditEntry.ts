import { AuditEntry, type AuditAction } from '../../models/AuditEntry.js';
import type { ServiceContext } from '../ServiceContext.js';

interface AuditInput {
  actorId: string;
  action: AuditAction;
  targetId?: string;
  installerId?: string;
  oldValues?: object;
  newValues?: object;
}

/** Call inside the transaction of the action, so that both commit or neither does. */
export async function recordAuditEntry(context: ServiceContext, input: AuditInput): Promise<void> {
  await AuditEntry.create({ ...input, createdAt: context.clock.getTime() });
}
