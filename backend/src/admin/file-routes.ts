import { PassThrough, Readable } from 'node:stream';

import type { UploadEvent } from '@petcare/domain/admin/upload-event';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  IMPORT_KINDS,
  IMPORT_LIMITS,
  type ImportProgress,
} from '@petcare/domain/imports/report';
import { textSchema } from '@petcare/domain/text-schema';
import { z } from 'zod';

import type { Feature } from '../core/feature';
import { Refusal } from '../core/refusal';
import { ADMIN_PATH, authorOf } from './guard';

const MEDIA_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  tsv: 'text/tab-separated-values; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const params = z.object({ kind: z.enum(IMPORT_KINDS) });

const importSchema = {
  summary: 'Import the file in the body. The reply is JSON lines: progress, then the report',
  params,
  querystring: z.object({
    fileName: textSchema(255, 1),
    dryRun: z.stringbool().default(false),
    encoding: textSchema(40, 1).optional(),
  }),
};

const exportSchema = {
  summary: 'Download a sheet that imports back unchanged',
  params,
  querystring: z.object({ format: z.enum(EXPORT_FORMATS).default('csv') }),
};

// The pipeline is loaded at first use, since most processes never run it.
export const fileRoutes: Feature = async (server, { database }) => {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  let importing = false;
  server.post(
    `${ADMIN_PATH}/imports/:kind`,
    { schema: importSchema, bodyLimit: IMPORT_LIMITS.bytes },
    async (request, reply) => {
      const bytes = request.body;
      if (!(bytes instanceof Buffer)) throw new Refusal('BAD_REQUEST', 'Send the file as the body.');
      const { importFile } = await import('../imports/import-file');
      // Each import holds its whole file in memory.
      if (importing)
        throw new Refusal('RATE_LIMITED', 'Another import is running. Try again when it has finished.');
      importing = true;
      const lines = new PassThrough();
      const tell = (event: UploadEvent): boolean => lines.write(`${JSON.stringify(event)}\n`);
      let toldStep = '';
      const onProgress = (progress: ImportProgress): void => {
        const step = `${progress.stage} ${progress.fraction.toFixed(2)}`;
        if (step !== toldStep) tell({ progress });
        toldStep = step;
      };
      importFile(database, {
        ...request.params,
        ...request.query,
        bytes,
        author: authorOf(request),
        onProgress,
      })
        .finally(() => (importing = false))
        .then(
          (report) => {
            tell({ report });
            lines.end();
          },
          // Drizzle's wrapper quotes the query's values, which do not belong in the log.
          (error: Error) => lines.destroy(error.cause instanceof Error ? error.cause : error),
        );
      return reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(lines);
    },
  );

  server.get(
    `${ADMIN_PATH}/exports/:kind`,
    { schema: exportSchema },
    async ({ params: { kind }, query: { format } }, reply) => {
      const { exportFile } = await import('../imports/export-file');
      return reply
        .type(MEDIA_TYPES[format])
        .header('content-disposition', `attachment; filename="${kind}.${format}"`)
        .send(Readable.from(exportFile(database, kind, format), { objectMode: false }));
    },
  );
};
