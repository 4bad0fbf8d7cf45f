import FlagIcon from '@mui/icons-material/Flag';
import { DataTable, ReferenceField, type ResourceProps, SelectInput } from 'react-admin';

import { EmptyNote } from '../design/empty-note';
import { instantText } from '../hours/bangkok-dates';
import { choicesOf } from '../providers/provider-words';
import { RecordList } from '../records/record-list';
import { ReportReview } from './report-review';
import { KIND_NAMES, type ReportRecord, reportedValue, STATUS_NAMES } from './report-words';

const statusFilter = (
  <SelectInput key="status" source="status" alwaysOn choices={choicesOf(STATUS_NAMES)} emptyText="All" />
);

const Column = DataTable.Col<ReportRecord>;

export const reportResource: ResourceProps = {
  name: 'reports',
  icon: FlagIcon,
  recordRepresentation: ({ details }: ReportRecord) => KIND_NAMES[details.kind],
  list: (
    <RecordList
      sort={{ field: 'reportedAt', order: 'ASC' }}
      filters={[statusFilter]}
      filterDefaultValues={{ status: 'pending' }}
    >
      <DataTable
        bulkActionButtons={false}
        empty={
          <EmptyNote
            title="No reports here"
            message="Owners' reports of wrong or missing places arrive here."
          />
        }
      >
        <Column source="reportedAt" label="Reported" render={({ reportedAt }) => instantText(reportedAt)} />
        <Column label="Kind" render={({ details }) => KIND_NAMES[details.kind]} />
        <Column label="Place">
          <ReferenceField source="providerId" reference="providers" link={false} />
        </Column>
        <Column
          label="The owner wrote"
          render={({ details }) => reportedValue(details)}
          sx={{ overflowWrap: 'anywhere' }}
        />
        <Column label="Status" render={({ status }) => STATUS_NAMES[status]} />
      </DataTable>
    </RecordList>
  ),
  edit: ReportReview,
};
