import { profileInputSchema, userSchema } from '../schemas/users.js';
import { getInstaller } from '../services/accounts/installerQueries.js';
import { updateProfile } from '../services/accounts/profile.js';
import { defineRoute } from './defineRoute.js';

export const meRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in installer',
    access: 'installer',
    response: userSchema,
    handler: ({ session }) => getInstaller(session.user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: 'Change the name or the push setting',
    access: 'activeInstaller',
    body: profileInputSchema,
    response: userSchema,
    handler: ({ session, body }) => updateProfile(session.user.id, body),
  }),
];
