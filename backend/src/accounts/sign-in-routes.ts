import { preferencesSchema, sessionSchema } from '@petcare/domain/accounts/account';
import { signInSchema, signUpSchema } from '@petcare/domain/accounts/credentials';
import {
  codeRequestSchema,
  codeSessionSchema,
  codeSignInSchema,
} from '@petcare/domain/accounts/sign-in-code';

import type { Feature } from '../core/feature';
import { Refusal } from '../core/refusal';
import { codeSender } from './code-mail';
import { issueCode, signInWithCode } from './code-sign-in';
import { signIn, signUp } from './password-sign-in';

export const signInRoutes: Feature = async (server, context) => {
  const sendCode = codeSender(context.settings, server.log);

  server.post(
    '/v1/auth/sign-up',
    {
      schema: {
        summary: 'Make an account and its home, and sign in',
        body: signUpSchema.extend({ language: preferencesSchema.shape.language }),
        response: { 200: sessionSchema },
      },
    },
    ({ body, ip }) => signUp(context, body, ip),
  );

  server.post(
    '/v1/auth/sign-in',
    { schema: { summary: 'Sign in with a password', body: signInSchema, response: { 200: sessionSchema } } },
    ({ body, ip }) => signIn(context, body, ip),
  );

  server.post(
    '/v1/auth/send-code',
    { schema: { summary: 'E-mail a one-time code', body: codeRequestSchema } },
    async ({ body, ip }, reply) => {
      if (!sendCode) throw new Refusal('CODES_OFF', 'This server sends no e-mail. Sign in with a password.');
      await issueCode(context, { ...body, ip }, sendCode);
      return reply.code(204).send();
    },
  );

  server.post(
    '/v1/auth/sign-in-with-code',
    {
      schema: {
        summary: 'Sign in with a one-time code, making the account if there is none',
        body: codeSignInSchema,
        response: { 200: codeSessionSchema },
      },
    },
    ({ body, ip }) => signInWithCode(context, { ...body, ip }),
  );
};
