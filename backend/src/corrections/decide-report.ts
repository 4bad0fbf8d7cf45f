import { type ReportDetails } from '@petcare/domain/corrections/report';
import type { ProviderFacts } from '@petcare/domain/directory/provider';
import { bangkokDay, dateOfDay } from '@petcare/domain/hours/bangkok-clock';
import { readHours } from '@petcare/domain/hours/read-hours';
import { eq } from 'drizzle-orm';

import { type Author, logChange } from '../admin/change-log';
import { addProvider, changeProvider } from '../admin/provider-changes';
import { noSuchRecord } from '../admin/resource';
import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { nameByScript } from '../imports/providers/fact-readers';
import { normalisePhone } from '../providers/phone';
import { reports } from './tables';

type Facts = Partial<ProviderFacts>;

const SOURCE = 'Reported by a pet owner';

const badField = (field: string, problem: string): Refusal =>
  new Refusal('BAD_REQUEST', problem, { [field]: problem });

function hoursFacts(text: string): Facts {
  const reading = readHours(text);
  if (!reading.understood)
    throw badField('hours', `These hours were not understood: ${reading.reason}. Rewrite them.`);
  const { hours, is24h, closedOnHolidays } = reading;
  // A report that says nothing of holidays must not open a place on them.
  return { hours, is24h, hoursText: '', ...(closedOnHolidays && { closedOnHolidays }) };
}

function phoneFacts(text: string): Facts {
  const phone = normalisePhone(text);
  if (!phone) throw badField('phone', 'This number cannot be dialled. Correct it.');
  return { phone };
}

function factsOf(details: ReportDetails, checkedOn: string): Facts {
  switch (details.kind) {
    case 'hours':
      return { ...hoursFacts(details.hours), checkedOn };
    case 'phone':
      return phoneFacts(details.phone);
    case 'closed':
      return { active: false, checkedOn };
    case 'missing': {
      const { name, categories, lat, lng, address, phone, hours } = details;
      const stated = {
        ...nameByScript(name),
        ...(phone && phoneFacts(phone)),
        ...(hours && hoursFacts(hours)),
      };
      return { ...stated, categories, lat, lng, address, checkedOn, source: SOURCE };
    }
  }
}

async function lockPending(transaction: Database, id: string): Promise<typeof reports.$inferSelect> {
  const [report] = await transaction.select().from(reports).where(eq(reports.id, id)).for('update');
  if (!report) throw noSuchRecord();
  if (report.status !== 'pending')
    throw new Refusal('EDIT_CONFLICT', `This report has already been ${report.status}.`);
  return report;
}

/** Applies a report, as the owner wrote it or as the admin corrected it, and closes it in the same step. */
export function acceptReport(
  database: Database,
  author: Author,
  id: string,
  corrected?: ReportDetails,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const { providerId, details } = await lockPending(transaction, id);
    if (corrected && corrected.kind !== details.kind)
      throw badField('kind', `This is a report of kind ${details.kind}.`);
    const facts = factsOf(corrected ?? details, dateOfDay(bangkokDay(author.at.getTime())));
    const provider = providerId
      ? await changeProvider(transaction, author, providerId, facts)
      : await addProvider(transaction, author, facts);
    await transaction
      .update(reports)
      .set({ status: 'accepted', providerId: provider.id, reporterId: null })
      .where(eq(reports.id, id));
  });
}

export function rejectReport(database: Database, author: Author, id: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const { details } = await lockPending(transaction, id);
    await transaction.update(reports).set({ status: 'rejected', reporterId: null }).where(eq(reports.id, id));
    await logChange(transaction, author, {
      action: 'dismiss',
      resource: 'reports',
      recordId: id,
      label: `Report (${details.kind})`,
    });
  });
}
