import { z } from 'zod';
import { INSTALLATION_STATES } from '../models/Installation.js';
import { PRODUCT_SERIES } from '../models/Product.js';
import { STATUS_LEVELS } from '../models/StatusRule.js';
import { ACCOUNT_STATES } from '../models/User.js';

export const accountStateSchema = z.enum(ACCOUNT_STATES).meta({ id: 'AccountState' });
export const statusLevelSchema = z.enum(STATUS_LEVELS).meta({ id: 'StatusLevel' });
export const productSeriesSchema = z.enum(PRODUCT_SERIES).meta({ id: 'ProductSeries' });
export const installationStateSchema = z
  .enum(INSTALLATION_STATES)
  .meta({ id: 'InstallationState' });
