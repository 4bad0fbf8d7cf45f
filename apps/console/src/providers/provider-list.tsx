import CheckIcon from '@mui/icons-material/TaskAlt';
import { IconButton, Link, Stack, Tooltip, Typography } from '@mui/material';
import { PROVINCES } from '@petcare/domain/geo/areas';
import { writeHours } from '@petcare/domain/hours/write-hours';
import type { ReactElement } from 'react';
import {
  AutocompleteInput,
  DataTable,
  SelectInput,
  useNotify,
  useRecordContext,
  useRefresh,
  useUpdate,
} from 'react-admin';
import { Link as RouteLink } from 'react-router';

import { Badge } from '../design/badge';
import { bangkokToday, dateText } from '../hours/bangkok-dates';
import { OpenBadge, useStatusRule } from '../hours/open-badge';
import { useNow } from '../hours/use-now';
import { RecordList, RecordTable, searchFilter } from '../records/record-list';
import {
  areaText,
  categoriesText,
  CATEGORY_NAMES,
  choicesOf,
  FACT_NAMES,
  phoneText,
  providerName,
  type ProviderRecord,
} from './provider-words';

const Column = DataTable.Col<ProviderRecord>;

const PROVINCE_CHOICES = PROVINCES.map(({ nameEn, nameTh }) => ({
  id: nameEn,
  name: `${nameEn} ${nameTh}`,
})).sort((a, b) => a.id.localeCompare(b.id));

const FILTERS = [
  searchFilter('Name, district or phone'),
  <SelectInput
    key="category"
    source="category"
    choices={choicesOf(CATEGORY_NAMES)}
    emptyText="Any"
    alwaysOn
  />,
  <AutocompleteInput
    key="province"
    source="province"
    choices={PROVINCE_CHOICES}
    sx={{ width: 200 }}
    alwaysOn
  />,
  <SelectInput
    key="missing"
    source="missing"
    choices={choicesOf(FACT_NAMES)}
    emptyText="Any"
    sx={{ minWidth: 130 }}
    alwaysOn
  />,
  <SelectInput
    key="shown"
    source="shown"
    label="Active"
    choices={choicesOf({ active: 'Yes', inactive: 'No' })}
    emptyText="Any"
    sx={{ minWidth: 110 }}
    alwaysOn
  />,
];

const Secondary = ({ children }: { children: string }): ReactElement => (
  <Typography variant="body2" color="textSecondary">
    {children}
  </Typography>
);

function Names({ place }: { place: ProviderRecord }): ReactElement {
  return (
    <Stack alignItems="flex-start" maxWidth={320} sx={{ overflowWrap: 'anywhere' }}>
      <Link
        component={RouteLink}
        to={`/providers/${place.id}`}
        onClick={(event) => event.stopPropagation()}
        variant="subtitle2"
        color="textPrimary"
        underline="hover"
      >
        {providerName(place)}
      </Link>
      {place.nameTh && <Secondary>{place.nameEn}</Secondary>}
      {place.sample && <Badge label="Fictional sample" tone="brand" />}
    </Stack>
  );
}

function LastCheck(): ReactElement {
  const place = useRecordContext<ProviderRecord>()!;
  const notify = useNotify();
  const refresh = useRefresh();
  const [update, { isPending }] = useUpdate(undefined, undefined, {
    onError: (error: Error) => notify(`Not saved. ${error.message}`, { type: 'error' }),
    onSettled: refresh,
  });
  const checkedOn = bangkokToday();
  if (place.checkedOn === checkedOn) return <Badge label="Today" tone="success" />;
  return (
    <Stack direction="row" alignItems="center" justifyContent="space-between" gap={1} whiteSpace="nowrap">
      {place.checkedOn ? dateText(place.checkedOn) : <Secondary>Never</Secondary>}
      <Tooltip title="Mark as checked today">
        <IconButton
          color="primary"
          loading={isPending}
          onClick={(event) => {
            event.stopPropagation();
            void update('providers', { id: place.id, data: { ...place, checkedOn }, previousData: place });
          }}
        >
          <CheckIcon fontSize="small" />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}

export function ProviderList(): ReactElement {
  const now = useNow();
  const statusOf = useStatusRule();
  return (
    <RecordList sort={{ field: 'nameTh', order: 'ASC' }} filters={FILTERS}>
      <RecordTable whenEmpty="Add a place, or bring in a whole file under Import and export.">
        <Column source="nameTh" label="Name" render={(place) => <Names place={place} />} />
        <Column
          source="province"
          label="Area and kind"
          render={(place) => (
            <>
              {areaText(place)}
              <Secondary>{categoriesText(place)}</Secondary>
            </>
          )}
        />
        <Column
          source="phone"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ phone }) => (phone ? phoneText(phone) : <Secondary>None</Secondary>)}
        />
        <Column
          label="Hours"
          render={(place) => (
            <Stack alignItems="flex-start" gap={0.5} maxWidth={220}>
              {place.active ? <OpenBadge status={statusOf(place, now)} /> : <Badge label="Inactive" />}
              <Typography variant="caption" color="textSecondary" noWrap maxWidth="100%">
                {writeHours(place)}
              </Typography>
            </Stack>
          )}
        />
        <Column source="checkedOn" label="Last check" field={LastCheck} />
      </RecordTable>
    </RecordList>
  );
}
