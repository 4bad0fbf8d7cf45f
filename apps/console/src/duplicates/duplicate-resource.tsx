import MergeIcon from '@mui/icons-material/Merge';
import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { Pagination, type ResourceProps, useListContext } from 'react-admin';

import { EmptyNote } from '../design/empty-note';
import { RecordList } from '../records/record-list';
import { type DuplicatePair, PairCard } from './pair-card';

function PairCards(): ReactElement {
  const { data: pairs } = useListContext<DuplicatePair>();
  if (pairs?.length === 0)
    return (
      <EmptyNote
        title="No pairs to review"
        message="When an import cannot tell whether two places are one, they wait here."
      />
    );
  return (
    <Stack gap={2}>
      {pairs?.map((pair) => (
        <PairCard key={pair.id} pair={pair} />
      ))}
    </Stack>
  );
}

export const duplicateResource: ResourceProps = {
  name: 'duplicates',
  icon: MergeIcon,
  list: (
    <RecordList
      filter={{ keptBoth: false }}
      perPage={10}
      pagination={<Pagination rowsPerPageOptions={[]} />}
      component="div"
      sx={{ maxWidth: 1100, mt: 1 }}
    >
      <PairCards />
    </RecordList>
  ),
};
