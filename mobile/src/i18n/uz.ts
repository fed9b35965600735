import { errorTexts } from '@mohir-usta/common/errorTexts/errorTexts';
import { programLabels } from '@mohir-usta/common/labels/program';
import { serviceRequestLabels } from '@mohir-usta/common/labels/serviceRequests';
import { walletLabels } from '@mohir-usta/common/labels/wallet';
import type { ErrorCode } from '../api/generated/types.gen';
import { account } from './uz/account';
import { auth } from './uz/auth';
import { chat } from './uz/chat';
import { general } from './uz/general';
import { gifts } from './uz/gifts';
import { home } from './uz/home';
import { installations } from './uz/installations';
import { more } from './uz/more';
import { notifications } from './uz/notifications';
import { payouts } from './uz/payouts';
import { photos } from './uz/photos';
import { program } from './uz/program';
import { scan } from './uz/scan';
import { service } from './uz/service';
import { wallet } from './uz/wallet';

export const uz = {
  ...programLabels,
  ...serviceRequestLabels,
  ...walletLabels,
  errors: errorTexts satisfies Record<ErrorCode, string>,
  account,
  auth,
  chat,
  general,
  gifts,
  home,
  installations,
  more,
  notifications,
  payouts,
  photos,
  program,
  scan,
  service,
  wallet,
};
