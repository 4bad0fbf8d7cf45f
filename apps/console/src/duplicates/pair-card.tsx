import { Button, Link, Table, TableBody, TableCell, TableRow } from '@mui/material';
import { metresBetween } from '@petcare/domain/geo/position';
import { writeSpecialHours } from '@petcare/domain/hours/special-hours-text';
import { writeHours } from '@petcare/domain/hours/write-hours';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Confirm, useGetManyAggregate, useNotify, useRefresh } from 'react-admin';
import { Link as RouteLink } from 'react-router';

import { callAdmin } from '../api/call-api';
import { LoadFailure } from '../design/empty-note';
import { Section } from '../design/section';
import { dateText } from '../hours/bangkok-dates';
import {
  areaText,
  categoriesText,
  phoneText,
  providerName,
  type ProviderRecord,
} from '../providers/provider-words';

export interface DuplicatePair {
  id: string;
  firstId: string;
  secondId: string;
  reason: string;
}

const COMPARED: Record<string, (place: ProviderRecord) => string | null> = {
  'Name (English)': ({ nameTh, nameEn }) => nameTh && nameEn,
  Categories: categoriesText,
  Address: ({ address }) => address,
  Area: areaText,
  Phone: ({ phone }) => phone && phoneText(phone),
  Hours: (place) => writeHours(place) || place.hoursText,
  Exceptions: ({ specialHours }) => writeSpecialHours(specialHours),
  'Last check': ({ checkedOn }) => checkedOn && dateText(checkedOn),
  Source: ({ source }) => source,
  Status: ({ active }) => (active ? '' : 'Inactive'),
};

function Row({ name, cells }: { name: string; cells: ReactNode[] }): ReactElement {
  return (
    <TableRow sx={{ '&:last-child > *': { border: 0 } }}>
      <TableCell component="th" scope="row" sx={{ width: 150, color: 'text.secondary' }}>
        {name}
      </TableCell>
      {cells.map((cell, side) => (
        <TableCell key={side} sx={{ overflowWrap: 'anywhere' }}>
          {cell || '–'}
        </TableCell>
      ))}
    </TableRow>
  );
}

export function PairCard({ pair }: { pair: DuplicatePair }): ReactNode {
  const ids = [pair.firstId, pair.secondId];
  const { data: places, error, refetch } = useGetManyAggregate<ProviderRecord>('providers', { ids });
  const [keeping, setKeeping] = useState<ProviderRecord>();
  const notify = useNotify();
  const refresh = useRefresh();
  const settle = useMutation({
    mutationFn: (keepId?: string) =>
      callAdmin(`duplicates/${pair.id}/${keepId ? 'merge' : 'keep-both'}`, {
        method: 'POST',
        body: { keepId },
      }),
    onSuccess: (_reply, keepId) => notify(keepId ? 'Merged' : 'Kept both', { type: 'success' }),
    onError: ({ message }) => notify(message, { type: 'error' }),
    onSettled: () => {
      setKeeping(undefined);
      refresh();
    },
  });

  if (error) return <LoadFailure error={error} onRetry={refetch} />;
  const [first, second] = ids.map((id) => places?.find((place) => place.id === id));
  if (!first || !second) return null;
  const sides = [first, second];
  return (
    <Section
      title={`${Math.round(metresBetween(first, second))} m apart`}
      note={pair.reason}
      action={
        <Button
          variant="outlined"
          disabled={settle.isPending}
          onClick={() => settle.mutate(undefined)}
          sx={{ flexShrink: 0 }}
        >
          Different places: keep both
        </Button>
      }
    >
      <Table sx={{ tableLayout: 'fixed' }}>
        <TableBody>
          <Row
            name="Name"
            cells={sides.map((place) => (
              <Link key={place.id} component={RouteLink} to={`/providers/${place.id}`} fontWeight={600}>
                {providerName(place)}
              </Link>
            ))}
          />
          {Object.entries(COMPARED)
            .filter(([, textOf]) => sides.some(textOf))
            .map(([name, textOf]) => (
              <Row key={name} name={name} cells={sides.map(textOf)} />
            ))}
          <Row
            name="The same place"
            cells={sides.map((place) => (
              <Button
                key={place.id}
                variant="contained"
                disabled={settle.isPending}
                onClick={() => setKeeping(place)}
              >
                Merge into this one
              </Button>
            ))}
          />
        </TableBody>
      </Table>
      {keeping && (
        <Confirm
          isOpen
          loading={settle.isPending}
          title={<span>Merge into {providerName(keeping)}?</span>}
          content="Its values stay, and the other place fills its gaps and is then removed. This cannot be undone."
          confirm="Merge"
          onConfirm={() => settle.mutate(keeping.id)}
          onClose={() => setKeeping(undefined)}
        />
      )}
    </Section>
  );
}
