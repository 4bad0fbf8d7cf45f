import HistoryIcon from '@mui/icons-material/History';
import { Box, Link, Typography } from '@mui/material';
import type { ChangeAction, Changes } from '@petcare/domain/admin/changes';
import type { Tone } from '@petcare/mobile/src/design/colors';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, type ResourceProps, SelectInput, TextInput, useResourceDefinitions } from 'react-admin';
import { Link as RouteLink } from 'react-router';

import { Badge } from '../design/badge';
import { instantText } from '../hours/bangkok-dates';
import { fieldName, valueText } from '../records/describe-change';
import { RecordList, RecordTable, searchFilter } from '../records/record-list';

interface LoggedChange {
  id: number;
  at: string;
  actor: string;
  action: ChangeAction;
  resource: string;
  recordId: string | null;
  label: string;
  changes: Changes;
}

const Column = DataTable.Col<LoggedChange>;

const ACTIONS: Record<ChangeAction, { label: string; tone: Tone }> = {
  create: { label: 'Added', tone: 'success' },
  update: { label: 'Changed', tone: 'brand' },
  delete: { label: 'Deleted', tone: 'error' },
  import: { label: 'Imported', tone: 'warning' },
  merge: { label: 'Merged', tone: 'warning' },
  dismiss: { label: 'Dismissed', tone: 'neutral' },
};

const FILTERS = [
  searchFilter('Record or admin'),
  <SelectInput
    key="action"
    source="action"
    choices={Object.entries(ACTIONS).map(([id, { label }]) => ({ id, name: label }))}
    emptyText="Any"
    alwaysOn
  />,
  <TextInput key="recordId" source="recordId" label="One record" readOnly />,
];

function RecordName({
  change: { resource, recordId, label, action },
}: {
  change: LoggedChange;
}): ReactElement {
  const opens = useResourceDefinitions()[resource]?.hasEdit && recordId && action !== 'delete';
  return (
    <Box sx={{ overflowWrap: 'anywhere' }} minWidth={140}>
      {opens ? (
        <Link component={RouteLink} to={`/${resource}/${recordId}`}>
          {label}
        </Link>
      ) : (
        label
      )}
      <Typography variant="body2" color="textSecondary">
        {fieldName(resource).replaceAll('-', ' ')}
      </Typography>
    </Box>
  );
}

function ChangedFields({ change: { action, changes } }: { change: LoggedChange }): ReactNode {
  const lines = Object.entries(changes).flatMap(([field, { from, to }]) => {
    const [was, is] = [valueText(field, from), valueText(field, to)];
    if (!was && !is) return [];
    return (
      <Box key={field} sx={{ overflowWrap: 'anywhere' }}>
        <Box component="span" color="text.secondary">
          {fieldName(field)}:{' '}
        </Box>
        {was && <del>{was}</del>}
        {was && is && ' → '}
        {is}
      </Box>
    );
  });
  if (action !== 'create' && action !== 'delete') return lines;
  return (
    <details>
      <summary>{lines.length} fields</summary>
      {lines}
    </details>
  );
}

export const changeResource: ResourceProps = {
  name: 'changes',
  options: { label: 'Change log' },
  icon: HistoryIcon,
  list: (
    <RecordList sort={{ field: 'id', order: 'DESC' }} filters={FILTERS} storeKey={false}>
      <RecordTable
        whenEmpty="Each edit, import and merge will be listed here."
        rowClick={false}
        hover={false}
        sx={{ '& td': { verticalAlign: 'top' } }}
      >
        <Column
          source="id"
          label="When (Bangkok)"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ at }) => instantText(at)}
        />
        <Column source="actor" label="Who" disableSort />
        <Column label="Action" render={({ action }) => <Badge {...ACTIONS[action]} />} />
        <Column label="Record" render={(change) => <RecordName change={change} />} />
        <Column label="What" sx={{ width: '40%' }} render={(change) => <ChangedFields change={change} />} />
      </RecordTable>
    </RecordList>
  ),
};
