import { Op } from 'sequelize';
import { sequelize } from '../database/sequelize.js';
import { Session } from '../models/Session.js';
import { SmsCode } from '../models/SmsCode.js';
import type { ServiceContext } from '../services/ServiceContext.js';

/** Every reader already ignores these rows; this only reclaims their space. */
export async function deleteExpiredRecords({ clock }: ServiceContext): Promise<void> {
  const now = clock.getTime();
  await SmsCode.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  await Session.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  await sequelize.query('DELETE FROM rate_limits WHERE expire <= $nowMs', {
    bind: { nowMs: now.getTime() },
  });
}
