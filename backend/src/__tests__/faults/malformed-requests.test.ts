import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { ADMIN_PATH } from '../../admin/guard';
import { addGift } from '../../testing/add-gift';
import { addProviders } from '../../testing/add-providers';
import { adminClient } from '../../testing/admin-client';
import { signUpOwner } from '../../testing/sign-up-owner';
import { startStandIn } from '../../testing/stand-in';

const SEEDS = [1, 2, 3, 4, 5];
const REQUESTS_PER_SEED = 2000;

interface Schema {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Operation {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const junk = fc.constantFrom<unknown>(
  ...[null, true, [], {}, [[null]], { toString: 1 }, -1, 0.5, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', 'a\0b', '\ud800', "'; --", '%', '\\', '__proto__', 'constructor', 'ก'.repeat(3000)],
  ...['NaN', '0000-00-00', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
);

/** Mostly of the described shape, so that one bad value gets past the checks of its neighbours. */
function nearly(schema: Schema, ids: string[]): fc.Arbitrary<unknown> {
  const fitting = (): fc.Arbitrary<unknown> => {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return fc.oneof(...choices.map((choice) => nearly(choice, ids)));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.items) return fc.array(nearly(schema.items, ids), { maxLength: 3 });
    if (schema.properties) {
      const fields = Object.entries(schema.properties).map(([name, field]) => [name, nearly(field, ids)]);
      return fc.record(Object.fromEntries(fields));
    }
    if (schema.format === 'uuid') return fc.constantFrom(...ids);
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'integer' || schema.type === 'number') return fc.constantFrom(0, 1, 14, 100);
    return fc.constantFrom('some text', '2027-01-31', '2027-01-31T02:00:00Z', 'someone@example.com', ...ids);
  };
  return fc.oneof({ weight: 4, arbitrary: fitting() }, { weight: 1, arbitrary: junk });
}

function requestsTo(path: string, method: string, operation: Operation, ids: string[]) {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in !== 'header');
  const values = parameters.map(({ required, schema }) =>
    required ? nearly(schema, ids) : fc.option(nearly(schema, ids), { freq: 2, nil: undefined }),
  );
  const body = nearly(operation.requestBody?.content['application/json']?.schema ?? {}, ids);
  return fc.tuple(fc.tuple(...values), body, fc.nat(9)).map(([given, json, damage]) => {
    let url = `${path}?`;
    for (const [index, { name, in: place }] of parameters.entries()) {
      const value = given[index];
      if (value === undefined) continue;
      const text = encodeURIComponent(
        Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString(),
      );
      url = place === 'path' ? url.replace(`{${name}}`, text) : `${url}${name}=${text}&`;
    }
    const payload = method === 'get' ? undefined : JSON.stringify(json).slice(0, damage ? undefined : -1);
    return { path, method: method.toUpperCase() as InjectOptions['method'], url, payload };
  });
}

test.runIf(process.env.FAULT_TESTS).for(SEEDS)('seed %i gets no 5xx', { timeout: 600_000 }, async (seed) => {
  const standIn = await startStandIn();
  onTestFinished(() => standIn.close());
  const { server } = standIn;
  const places = await addProviders(standIn, [{}, {}]);
  let owner = await signUpOwner(standIn);
  let admin = await adminClient(standIn);
  const gift = await addGift(standIn, places, { endAt: new Date('2100-01-01') });
  const ids = [...places, gift, owner.user].map(({ id }) => id);
  const { paths } = (await server.inject('/v1/openapi.json')).json<{
    paths: Record<string, Record<string, Operation>>;
  }>();
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => requestsTo(path, method, operation, ids)),
  );

  const failures = new Map<string, string>();
  const statuses: Record<number, number> = {};
  const requests = fc.sample(fc.oneof(...operations), { seed, numRuns: REQUESTS_PER_SEED, unbiased: true });
  for (const [index, { path, method, url, payload }] of requests.entries()) {
    // Each request comes an hour after the last, so that limits of rate do not answer in place of the route.
    standIn.setNow(Date.now() + index * 3_600_000);
    const headers = { 'content-type': 'application/json' };
    const asAdmin = path.startsWith(ADMIN_PATH);
    const reply = await (asAdmin
      ? admin(method, url.slice(ADMIN_PATH.length), payload, headers)
      : server.inject({ method, url, payload, headers: { ...headers, ...owner.headers } }));
    statuses[reply.statusCode] = (statuses[reply.statusCode] ?? 0) + 1;
    if (reply.statusCode >= 500) failures.set(`${method} ${path}`, `${url} ${payload}`.slice(0, 300));
    // An earlier request may have signed out, or deleted the account.
    if (reply.statusCode === 401 && !/auth|session/.test(path)) {
      if (asAdmin) admin = await adminClient(standIn, `admin-${index}@example.com`);
      else owner = await signUpOwner(standIn);
    }
  }
  console.log(`${operations.length} operations`, statuses);
  expect(Object.fromEntries(failures)).toEqual({});
});
