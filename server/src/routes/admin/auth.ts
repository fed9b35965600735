import { SESSION_COOKIE_NAME } from '../../middleware/authenticateRequest.js';
import {
  adminLoginInputSchema,
  currentAdministratorSchema,
  passwordChangeInputSchema,
} from '../../schemas/administrators.js';
import { noContentSchema } from '../../schemas/responses.js';
import { changeOwnPassword } from '../../services/administrators/passwords.js';
import { revokeSession, SESSION_TTL_SECONDS } from '../../services/auth/sessions.js';
import { signInAdministrator } from '../../services/auth/signInAdministrator.js';
import { defineRoute } from '../defineRoute.js';

export const adminAuthRoutes = [
  defineRoute({
    method: 'post',
    path: '/admin/auth/login',
    operationId: 'adminLogin',
    summary: 'Sign in and set the session cookie',
    access: 'public',
    body: adminLoginInputSchema,
    response: currentAdministratorSchema,
    async handler({ context, body, ipAddress, response }) {
      const { token, administrator } = await signInAdministrator(context, body, ipAddress);
      response.cookie(SESSION_COOKIE_NAME, token, {
        httpOnly: true,
        sameSite: 'strict',
        secure: context.config.isCookieSecure,
        maxAge: SESSION_TTL_SECONDS.admin * 1000,
      });
      return administrator;
    },
  }),
  defineRoute({
    method: 'post',
    path: '/admin/auth/logout',
    operationId: 'adminLogout',
    summary: 'Revoke the session and clear its cookie',
    access: 'admin',
    response: noContentSchema,
    async handler({ context, session, response }) {
      await revokeSession(context, session.id);
      response.clearCookie(SESSION_COOKIE_NAME);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/admin/me',
    operationId: 'adminGetCurrentAdministrator',
    summary: 'Get the signed-in administrator',
    access: 'admin',
    response: currentAdministratorSchema,
    handler: ({ session }) => session.user,
  }),
  defineRoute({
    method: 'post',
    path: '/admin/me/password',
    operationId: 'adminChangePassword',
    summary: 'Change the own password and revoke the other sessions',
    access: 'admin',
    body: passwordChangeInputSchema,
    response: noContentSchema,
    handler: ({ context, session, body, ipAddress }) =>
      changeOwnPassword(context, session, body, ipAddress),
  }),
];
