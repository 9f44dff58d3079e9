import {
  forgotPasswordRequestSchema,
  loginRequestSchema,
  resetPasswordRequestSchema,
  sessionSchema,
  signUpRequestSchema,
} from '@tertius/core/schemas';
import { bearerToken } from '../middleware/token';
import { requestReset, resetPassword } from '../services/accounts/passwordReset';
import { logIn, signUp } from '../services/accounts/passwordSignIn';
import { logOut } from '../services/accounts/sessions';
import type { Deps } from '../services/deps';
import { NO_CONTENT, OPEN_TO_ALL } from './options';
import type { App } from './types';

export function authRoutes(app: App, deps: Deps): void {
  app.post(
    '/auth/signup',
    {
      ...OPEN_TO_ALL,
      schema: {
        summary: 'Create an account',
        body: signUpRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => signUp(deps, request.body, request.ip),
  );

  app.post(
    '/auth/login',
    {
      ...OPEN_TO_ALL,
      schema: {
        summary: 'Sign in with a password',
        body: loginRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => logIn(deps, request.body, request.ip),
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async (request, reply) => {
      await logOut(deps, bearerToken(request));
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/forgot-password',
    {
      ...OPEN_TO_ALL,
      schema: {
        summary: 'Mail a reset code',
        body: forgotPasswordRequestSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await requestReset(deps, request.body.email, request.ip, (error) => {
        request.log.error({ err: error }, 'reset mail was not sent');
      });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/reset-password',
    {
      ...OPEN_TO_ALL,
      schema: {
        summary: 'Set a new password and end every session',
        body: resetPasswordRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => resetPassword(deps, request.body, request.ip),
  );
}
