import {
  codeDeliverySchema,
  loginInputSchema,
  registrationInputSchema,
  signInResultSchema,
  verificationInputSchema,
} from '../schemas/auth.js';
import { noContentSchema } from '../schemas/responses.js';
import { sendSmsCode } from '../services/auth/sendSmsCode.js';
import { revokeSession } from '../services/auth/sessions.js';
import { verifySmsCode } from '../services/auth/verifySmsCode.js';
import { defineRoute } from './defineRoute.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    operationId: 'register',
    summary: 'Send an SMS code for a new account',
    access: 'public',
    body: registrationInputSchema,
    response: codeDeliverySchema,
    handler: ({ context, body, ipAddress }) => sendSmsCode(context, { ...body, ipAddress }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'login',
    summary: 'Send an SMS code for an existing account',
    access: 'public',
    body: loginInputSchema,
    response: codeDeliverySchema,
    handler: ({ context, body, ipAddress }) => sendSmsCode(context, { ...body, ipAddress }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange an SMS code for a session',
    access: 'public',
    body: verificationInputSchema,
    response: signInResultSchema,
    handler: ({ context, body }) => verifySmsCode(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logout',
    summary: 'Revoke the current session',
    access: 'installer',
    response: noContentSchema,
    handler: ({ context, session }) => revokeSession(context, session.id),
  }),
];
