import { Box, Link, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { COVERED_FACTS, type CoveredFact, type Tally } from '@petcare/domain/admin/coverage';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouteLink } from 'react-router';

import { usePalette } from '../design/themes';
import { FACT_NAMES, providerListPath } from '../providers/provider-words';

/** Rounded down, so that 100% means that nothing is missing. */
export const percentWith = (tally: Tally, fact: CoveredFact): number =>
  Math.floor((100 * tally[fact]) / tally.places);

export function Bar({ percent, color }: { percent: number; color?: string }): ReactElement {
  const colors = usePalette();
  return (
    <Box flex={1} minWidth={32} height={10} borderRadius={1} overflow="hidden" bgcolor={colors.quiet}>
      <Box height="100%" bgcolor={color ?? colors.brand} style={{ width: `${percent}%` }} />
    </Box>
  );
}

export interface ChartRow {
  name: string;
  note?: string;
  tally: Tally;
  /** The provider list's filter for this row. */
  filter: Record<string, string>;
}

function ChartLink({
  filter,
  label,
  children,
}: {
  filter: Record<string, string>;
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Link
      component={RouteLink}
      to={providerListPath({ ...filter, shown: 'active' })}
      aria-label={label}
      title={label}
      color="textPrimary"
      underline="hover"
      sx={{ display: 'flex', alignItems: 'center', gap: 1, minHeight: 24 }}
    >
      {children}
    </Link>
  );
}

/** A bar chart that is also a table. Each bar leads to the places that are missing from it. */
export function CoverageChart({ heading, rows }: { heading: string; rows: ChartRow[] }): ReactElement {
  const colors = usePalette();
  const most = Math.max(...rows.map(({ tally }) => tally.places));
  return (
    <Table sx={{ tableLayout: 'fixed', minWidth: 720 }}>
      <TableHead>
        <TableRow>
          <TableCell width="28%">{heading}</TableCell>
          <TableCell>Places</TableCell>
          {COVERED_FACTS.map((fact) => (
            <TableCell key={fact}>{FACT_NAMES[fact]}</TableCell>
          ))}
        </TableRow>
      </TableHead>
      <TableBody>
        {rows.map(({ name, note, tally, filter }) => (
          <TableRow key={name} hover>
            <TableCell component="th" scope="row">
              {name}{' '}
              <Box component="span" color="text.secondary">
                {note}
              </Box>
            </TableCell>
            <TableCell>
              <ChartLink filter={filter} label={`${name}: list all ${tally.places}`}>
                <Box minWidth={52} textAlign="right">
                  {tally.places.toLocaleString('en')}
                </Box>
                <Bar percent={(100 * tally.places) / most} color={colors.inputBorder} />
              </ChartLink>
            </TableCell>
            {COVERED_FACTS.map((fact) => (
              <TableCell key={fact}>
                <ChartLink
                  filter={{ ...filter, missing: fact }}
                  label={`${name}, ${FACT_NAMES[fact].toLowerCase()}: ${percentWith(tally, fact)}%. List the ${tally.places - tally[fact]} without`}
                >
                  <Box minWidth={40} textAlign="right">
                    {percentWith(tally, fact)}%
                  </Box>
                  <Bar percent={percentWith(tally, fact)} />
                </ChartLink>
              </TableCell>
            ))}
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
