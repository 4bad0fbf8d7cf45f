import { textSchema } from '@petcare/domain/text-schema';
import { and, asc, desc, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import type { Feature } from '../core/feature';
import { ADMIN_PATH, authorOf } from './guard';
import { type EditableResource, recordChanges, type RevisedTable } from './record-changes';
import { type Condition, fieldsOf, readRecord, type RecordId, type Resource } from './resource';

const MAX_PAGE_SIZE = 100;
const MAX_PAGE = 100_000;
const MAX_TEXT = 200;

const revisionSchema = z.object({ revision: z.int32() });

function idSchema({ table }: Resource): z.ZodType<RecordId> {
  if (table.id.columnType === 'PgUUID') return z.guid();
  return table.id.dataType === 'number' ? z.coerce.number().int() : textSchema(MAX_TEXT, 1);
}

const containsText = (columns: PgColumn[], text: string): SQL =>
  sql`strpos(lower(concat_ws(' ', ${sql.join(columns, sql`, `)})), lower(${text})) > 0`;

/** `GET /v1/admin/NAME`, with search, filters, order and paging, and `GET /v1/admin/NAME/:id`. */
export function readableResource(resource: Resource): Feature {
  const { name, table, sortable, sortAs = {}, search, filters = {} } = resource;
  const fields = fieldsOf(resource);
  const id = idSchema(resource);
  const querystring = z.object({
    ...z.object(filters).partial().shape,
    page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1),
    perPage: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(25),
    // React-admin sorts by id wherever it is told nothing else.
    sort: z.enum([...sortable, 'id']).default(sortable[0]),
    order: z.enum(['ASC', 'DESC']).default('ASC'),
    q: textSchema(MAX_TEXT).default(''),
    ids: z
      .string()
      .transform((list): unknown[] => list.split(','))
      .pipe(z.array(id).max(MAX_PAGE_SIZE))
      .optional(),
  });

  return async (server, context) => {
    const { database } = context;
    server.get(
      `${ADMIN_PATH}/${name}`,
      { schema: { summary: `List ${name}`, querystring } },
      async ({ query }) => {
        const { page, perPage, sort, order, q, ids, ...conditions } = query;
        const where = and(
          ids && inArray(table.id, ids),
          q && search
            ? Array.isArray(search)
              ? containsText(search, q)
              : await search(q, database, server)
            : undefined,
          ...(await Promise.all(
            Object.values<Condition>(conditions).map((condition) =>
              typeof condition === 'function' ? condition(context) : condition,
            ),
          )),
        );
        const direction = order === 'ASC' ? asc : desc;
        const ordering = [direction(sortAs[sort] ?? fields[sort]!), direction(table.id)];
        // Finding the page among bare ids spares a late page the sorting of whole rows on disk.
        const pageIds = database
          .select({ id: table.id })
          .from(table)
          .where(where)
          .orderBy(...ordering)
          .limit(perPage)
          .offset((page - 1) * perPage);
        const items = await database
          .select(fields)
          .from(table)
          .where(inArray(table.id, pageIds))
          .orderBy(...ordering);
        const wholeList = page === 1 && items.length < perPage;
        return { items, total: wholeList ? items.length : await database.$count(table, where) };
      },
    );

    server.get(
      `${ADMIN_PATH}/${name}/:id`,
      { schema: { summary: `Read one of the ${name}`, params: z.object({ id }) } },
      async ({ params }) => readRecord(database, resource, params.id),
    );
  };
}

/** The reading routes, and `POST`, `PUT` and, if allowed, `DELETE`. The last two name the revision they were made from. */
export function editableResource<Table extends RevisedTable, Input extends object>(
  resource: EditableResource<Table, Input>,
): Feature {
  const path = `${ADMIN_PATH}/${resource.name}`;
  const params = z.object({ id: idSchema(resource) });
  const input: z.ZodType<object> = resource.input;

  return async (server, context) => {
    const { database } = context;
    await readableResource(resource)(server, context);

    server.post(
      path,
      { schema: { summary: `Add to ${resource.name}`, body: input } },
      async (request, reply) => {
        const record = await recordChanges(database, authorOf(request), resource).create(
          request.body as Input,
        );
        return reply.status(201).send(record);
      },
    );

    server.put(
      `${path}/:id`,
      { schema: { summary: `Change one of the ${resource.name}`, params, body: input.and(revisionSchema) } },
      async (request) => {
        const { revision, ...values } = request.body;
        const target = { id: request.params.id, revision };
        return recordChanges(database, authorOf(request), resource).update(target, () => values as Input);
      },
    );

    if (!resource.deletable) return;
    server.delete(
      `${path}/:id`,
      { schema: { summary: `Delete one of the ${resource.name}`, params, body: revisionSchema } },
      async (request) =>
        recordChanges(database, authorOf(request), resource).remove({ ...request.params, ...request.body }),
    );
  };
}
