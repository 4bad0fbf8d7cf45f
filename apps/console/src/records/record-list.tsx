import type { ReactElement, ReactNode } from 'react';
import {
  CreateButton,
  DataTable,
  type DataTableProps,
  List,
  type ListProps,
  Pagination,
  SearchInput,
  TopToolbar,
  useListContext,
  useResourceDefinition,
} from 'react-admin';

import { EmptyNote, LoadFailure } from '../design/empty-note';

export const searchFilter = (placeholder: string): ReactElement => (
  <SearchInput
    key="q"
    source="q"
    placeholder={placeholder}
    alwaysOn
    sx={{ minWidth: 280 }}
    slotProps={{ htmlInput: { 'aria-label': 'Search', maxLength: 200 } }}
  />
);

function ListFailure(): ReactElement {
  const { error, refetch } = useListContext();
  return <LoadFailure error={error!} onRetry={refetch} />;
}

function ListActions(): ReactNode {
  const { hasCreate } = useResourceDefinition();
  return (
    hasCreate && (
      <TopToolbar>
        <CreateButton label="Add" variant="contained" size="medium" />
      </TopToolbar>
    )
  );
}

/** A resource's list page. The server pages it, and exports come from the Import and export page. */
export function RecordList(props: ListProps): ReactElement {
  return (
    <List
      perPage={25}
      debounce={250}
      pagination={<Pagination rowsPerPageOptions={[25, 50, 100]} />}
      actions={<ListActions />}
      error={<ListFailure />}
      empty={false}
      {...props}
    />
  );
}

/** The rows of a list. `whenEmpty` says what to do when there are none at all. */
export function RecordTable({ whenEmpty, ...props }: DataTableProps & { whenEmpty: string }): ReactElement {
  const { filterValues } = useListContext();
  const empty =
    Object.keys(filterValues ?? {}).length > 0 ? (
      <EmptyNote title="Nothing matches" message="Try fewer words, or clear a filter." />
    ) : (
      <EmptyNote title="Nothing here yet" message={whenEmpty} />
    );
  return <DataTable bulkActionButtons={false} empty={empty} {...props} />;
}
