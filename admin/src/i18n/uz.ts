import { errorTexts } from '@mohir-usta/common/errorTexts/errorTexts';
import { programLabels } from '@mohir-usta/common/labels/program';
import { serviceRequestLabels } from '@mohir-usta/common/labels/serviceRequests';
import { walletLabels } from '@mohir-usta/common/labels/wallet';
import type { ErrorCode } from '@/api/generated/types.gen';
import { administrators } from './uz/administrators';
import { audit } from './uz/audit';
import { catalogue } from './uz/catalogue';
import { dashboard } from './uz/dashboard';
import { factorySerials } from './uz/factorySerials';
import { general } from './uz/general';
import { gifts } from './uz/gifts';
import { installations } from './uz/installations';
import { installers } from './uz/installers';
import { news } from './uz/news';
import { payouts } from './uz/payouts';
import { promos } from './uz/promos';
import { service } from './uz/service';
import { shell } from './uz/shell';
import { statements } from './uz/statements';
import { statusRules } from './uz/statusRules';
import { support } from './uz/support';
import { wallet } from './uz/wallet';

export const uz = {
  ...programLabels,
  ...serviceRequestLabels,
  ...walletLabels,
  errors: errorTexts satisfies Record<ErrorCode, string>,
  administrators,
  audit,
  catalogue,
  dashboard,
  factorySerials,
  general,
  gifts,
  installations,
  installers,
  news,
  payouts,
  promos,
  service,
  shell,
  statements,
  statusRules,
  support,
  wallet,
};
