import { accountErrorTexts } from './accounts';
import { administratorErrorTexts } from './administrators';
import { generalErrorTexts } from './general';
import { installationErrorTexts } from './installations';
import { serviceRequestErrorTexts } from './serviceRequests';
import { spendingErrorTexts } from './spending';

/** Uzbek text by error code. Each client's resources check that every API code has one. */
export const errorTexts = {
  ...generalErrorTexts,
  ...accountErrorTexts,
  ...administratorErrorTexts,
  ...installationErrorTexts,
  ...spendingErrorTexts,
  ...serviceRequestErrorTexts,
};
