import {
  claimListSchema,
  claimRequestSchema,
  claimSchema,
  redemptionRequestSchema,
} from '@petcare/domain/gifts/claim';
import { giftListSchema, giftSchema } from '@petcare/domain/gifts/gift';
import { z } from 'zod';

import { ownerOf, requireOwner } from '../accounts/require-owner';
import type { Feature } from '../core/feature';
import { claimGift } from './claim-gift';
import { readClaims } from './read-claims';
import { listGifts, readGift } from './read-gifts';
import { redeemClaim } from './redeem-claim';

// Ids are compared with PostgreSQL's, which are in lower case.
const id = z.uuid().toLowerCase();
const params = z.object({ id });

const claimHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,255}$/, 'Use 1 to 255 ASCII characters')
    .optional(),
});

export const giftRoutes: Feature = async (server, context) => {
  const { database, now } = context;
  const onRequest = requireOwner(context);

  server.get(
    '/v1/gifts',
    {
      schema: {
        summary: 'The gifts that are running now',
        querystring: z.object({ providerId: id.optional() }),
        response: { 200: giftListSchema },
      },
    },
    async ({ query }) => ({ items: await listGifts(database, now(), query.providerId) }),
  );

  server.get(
    '/v1/gifts/:id',
    { schema: { summary: 'One gift', params, response: { 200: giftSchema } } },
    (request) => readGift(database, now(), request.params.id),
  );

  server.post(
    '/v1/gifts/:id/claims',
    {
      onRequest,
      schema: {
        summary: 'Claim a gift. The same Idempotency-Key again returns the first claim',
        params,
        headers: claimHeaders,
        body: claimRequestSchema.nullish(),
        response: { 200: claimSchema },
      },
    },
    (request) =>
      claimGift(context, {
        userId: ownerOf(request).userId,
        giftId: request.params.id,
        petId: request.body?.petId ?? null,
        idempotencyKey: request.headers['idempotency-key'],
      }),
  );

  server.get(
    '/v1/claims',
    {
      onRequest,
      schema: { summary: "The owner's claims, newest first", response: { 200: claimListSchema } },
    },
    async (request) => ({
      items: await readClaims(database, ownerOf(request).userId, now()),
      serverTime: new Date(now()).toISOString(),
    }),
  );

  server.post(
    '/v1/claims/:id/redemption',
    {
      onRequest,
      schema: {
        summary: 'Mark a claim redeemed. The same place again returns the first redemption',
        params,
        body: redemptionRequestSchema,
        response: { 200: claimSchema },
      },
    },
    (request) => redeemClaim(context, ownerOf(request).userId, request.params.id, request.body),
  );
};
