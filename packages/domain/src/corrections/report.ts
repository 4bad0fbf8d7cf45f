import { z } from 'zod';

import { PROVIDER_TEXT_LIMITS, providerFactsSchema } from '../directory/provider';
import { textSchema } from '../text-schema';

export const REPORT_KINDS = ['hours', 'phone', 'closed', 'missing'] as const;
export const REPORT_STATUSES = ['pending', 'accepted', 'rejected'] as const;

const limits = { ...PROVIDER_TEXT_LIMITS, phone: 40, note: 500 } as const;

const note = textSchema(limits.note).default('');

const wrongHours = z.object({ kind: z.literal('hours'), hours: textSchema(limits.hoursText, 1), note });
const wrongPhone = z.object({ kind: z.literal('phone'), phone: textSchema(limits.phone, 1), note });
const closedForGood = z.object({ kind: z.literal('closed'), note });

export const missingPlaceSchema = providerFactsSchema
  .pick({ categories: true, lat: true, lng: true })
  .extend({
    kind: z.literal('missing'),
    name: textSchema(limits.name, 1),
    address: textSchema(limits.address).default(''),
    phone: textSchema(limits.phone).default(''),
    hours: textSchema(limits.hoursText).default(''),
    note,
  });

/** What an owner wrote. Hours and phones stay as text until an admin accepts them. */
export const reportDetailsSchema = z.discriminatedUnion('kind', [
  wrongHours,
  wrongPhone,
  closedForGood,
  missingPlaceSchema,
]);

const place = { providerId: z.uuid() };

export const reportSchema = z.discriminatedUnion('kind', [
  wrongHours.extend(place),
  wrongPhone.extend(place),
  closedForGood.extend(place),
  missingPlaceSchema,
]);

export type ReportStatus = (typeof REPORT_STATUSES)[number];
export type ReportDetails = z.infer<typeof reportDetailsSchema>;
export type Report = z.infer<typeof reportSchema>;
