import type { ReportDetails, ReportStatus } from '@petcare/domain/corrections/report';

export interface ReportRecord {
  id: string;
  providerId: string | null;
  details: ReportDetails;
  status: ReportStatus;
  reportedAt: string;
}

export const KIND_NAMES: Record<ReportDetails['kind'], string> = {
  hours: 'Wrong hours',
  phone: 'Wrong phone',
  closed: 'Closed for good',
  missing: 'Missing place',
};

export const STATUS_NAMES: Record<ReportStatus, string> = {
  pending: 'Waiting',
  accepted: 'Accepted',
  rejected: 'Rejected',
};

/** The heart of a report, for one line of the queue. */
export function reportedValue(details: ReportDetails): string {
  if (details.kind === 'hours') return details.hours;
  if (details.kind === 'phone') return details.phone;
  return details.kind === 'missing' ? details.name : details.note;
}
