import { Alert, Box, Button, Card, LinearProgress, Stack, Typography } from '@mui/material';
import { type Coverage, COVERED_FACTS, RECENT_CHECK_DAYS, type Tally } from '@petcare/domain/admin/coverage';
import { CATEGORIES } from '@petcare/domain/directory/provider';
import { PROVINCES } from '@petcare/domain/geo/areas';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Title, useDataProvider } from 'react-admin';
import { Link } from 'react-router';

import { EmptyNote, LoadFailure } from '../design/empty-note';
import { Section } from '../design/section';
import { MovingHolidaysPrompt } from '../holidays/moving-holidays-prompt';
import { CATEGORY_NAMES, providerListPath } from '../providers/provider-words';
import { Bar, type ChartRow, CoverageChart, percentWith } from './coverage-chart';

const PROVINCES_AT_FIRST = 12;
const FIGURE_NAMES = {
  hours: 'Have hours',
  phone: 'Have a phone',
  check: `Checked in ${RECENT_CHECK_DAYS} days`,
};

// Sorted by phone, those that can be rung come first.
const CALL_LIST = providerListPath({ category: 'hospital', missing: 'hours', shown: 'active' }, 'phone');

const grouped = (count: number): string => count.toLocaleString('en');

function Figure({
  name,
  value,
  children,
}: {
  name: string;
  value: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card sx={{ px: 3, py: 2 }}>
      <Typography variant="subtitle2" component="h2" color="textSecondary">
        {name}
      </Typography>
      <Typography variant="h4" component="p">
        {value}
      </Typography>
      <Stack direction="row" alignItems="center" gap={1.5} typography="body2" color="text.secondary">
        {children}
      </Stack>
    </Card>
  );
}

function CallFirst({ hospitals }: { hospitals?: Tally }): ReactNode {
  const count = hospitals ? hospitals.places - hospitals.hours : 0;
  return (
    count > 0 && (
      <Section
        title={`Call first: ${grouped(count)} ${count === 1 ? 'hospital' : 'hospitals'} with unknown hours`}
        note="In an emergency the app cannot tell an owner whether these are open."
        action={
          <Button
            component={Link}
            to={CALL_LIST}
            variant="contained"
            size="large"
            sx={{ flexShrink: 0, alignSelf: 'center' }}
          >
            Open the call list
          </Button>
        }
      />
    )
  );
}

function Charts({ coverage: { all, categories, provinces } }: { coverage: Coverage }): ReactElement {
  const [everyProvince, setEveryProvince] = useState(false);
  const categoryRows = CATEGORIES.flatMap((category): ChartRow[] => {
    const tally = categories[category];
    return tally ? [{ name: CATEGORY_NAMES[category], tally, filter: { category } }] : [];
  });
  const provinceRows = Object.entries(provinces)
    .filter(([province]) => province)
    .map(([province, tally]) => ({
      name: province,
      note: PROVINCES.find(({ nameEn }) => nameEn === province)?.nameTh,
      tally,
      filter: { province },
    }))
    .sort((a, b) => b.tally.places - a.tally.places);
  const unlisted = PROVINCES.filter(({ nameEn }) => !provinces[nameEn])
    .map(({ nameEn }) => nameEn)
    .sort();
  return (
    <>
      <Box display="grid" gap={2} gridTemplateColumns="repeat(auto-fit, minmax(200px, 1fr))">
        <Figure name="Active places" value={grouped(all.places)}>
          in {PROVINCES.length - unlisted.length} of {PROVINCES.length} provinces
        </Figure>
        {COVERED_FACTS.map((fact) => (
          <Figure key={fact} name={FIGURE_NAMES[fact]} value={`${percentWith(all, fact)}%`}>
            <Bar percent={percentWith(all, fact)} />
            {grouped(all[fact])}
          </Figure>
        ))}
      </Box>
      <CallFirst hospitals={categories.hospital} />
      <Section title="By category" note="A bar leads to the places that are missing from it.">
        <CoverageChart heading="Category" rows={categoryRows} />
      </Section>
      <Section title="By province">
        <CoverageChart
          heading="Province"
          rows={everyProvince ? provinceRows : provinceRows.slice(0, PROVINCES_AT_FIRST)}
        />
        {!everyProvince && provinceRows.length > PROVINCES_AT_FIRST && (
          <Button onClick={() => setEveryProvince(true)}>Show all {provinceRows.length}</Button>
        )}
        {unlisted.length > 0 && (
          <Typography variant="body2" color="textSecondary">
            No places yet in {unlisted.join(', ')}.
          </Typography>
        )}
      </Section>
    </>
  );
}

export function CoveragePage(): ReactElement {
  const provider = useDataProvider();
  const { data, error, refetch } = useQuery({
    queryKey: ['coverage'],
    queryFn: async (): Promise<Coverage> => (await provider.getCoverage()).data,
  });
  return (
    <>
      <Title title="Coverage" preferenceKey={false} />
      <MovingHolidaysPrompt />
      <Stack gap={2} mt={2} maxWidth={1400}>
        {error && <LoadFailure error={error} onRetry={refetch} />}
        {!error && !data && <LinearProgress aria-label="Loading" />}
        {data?.hasSamples && (
          <Alert
            severity="info"
            action={
              <Button component={Link} to="/files" color="inherit" size="small">
                Import a file
              </Button>
            }
          >
            These figures count fictional sample places. The first real import removes them.
          </Alert>
        )}
        {data && data.all.places > 0 && <Charts coverage={data} />}
        {data?.all.places === 0 && (
          <EmptyNote
            title="The directory is empty"
            message="Import a sheet or an open data file to put places on the map."
          >
            <Button component={Link} to="/files" variant="contained">
              Import a file
            </Button>
          </EmptyNote>
        )}
      </Stack>
    </>
  );
}
