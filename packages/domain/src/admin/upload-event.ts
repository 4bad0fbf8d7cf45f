import type { ImportProgress, ImportReport } from '../imports/report';

/** One line of the reply to an upload. The last is the report; a reply without one was cut short. */
export type UploadEvent = { progress: ImportProgress } | { report: ImportReport };
