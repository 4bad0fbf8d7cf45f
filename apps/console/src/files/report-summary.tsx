import { Alert, AlertTitle, Box, Stack, Typography } from '@mui/material';
import type { ImportReport } from '@petcare/domain/imports/report';
import type { ReactElement } from 'react';

import { usePalette } from '../design/themes';

const COUNT_NAMES: Record<keyof ImportReport['counts'], string> = {
  added: 'Added',
  updated: 'Updated',
  merged: 'Merged',
  unchanged: 'Unchanged',
  skipped: 'Skipped',
  forReview: 'To review',
};

function Lines({ lines }: { lines: string[] }): ReactElement {
  return (
    <Box component="ul" my={1} pl={3} sx={{ overflowWrap: 'anywhere' }}>
      {lines.map((line, index) => (
        <li key={index}>{line}</li>
      ))}
    </Box>
  );
}

export function ReportSummary({
  report: { problems, counts, notes },
}: {
  report: ImportReport;
}): ReactElement {
  const colors = usePalette();
  if (problems.length > 0)
    return (
      <Alert severity="error">
        <AlertTitle>Nothing was imported. Fix these, then choose the file again</AlertTitle>
        <Lines lines={problems} />
      </Alert>
    );
  return (
    <>
      <Box
        component="dl"
        m={0}
        display="grid"
        gap={1}
        gridTemplateColumns="repeat(auto-fit, minmax(110px, 1fr))"
      >
        {Object.entries(COUNT_NAMES).map(([outcome, name]) => (
          <Stack key={outcome} px={2} py={1.5} borderRadius={1} bgcolor={colors.quiet}>
            <Typography component="dt" variant="body2" color="textSecondary">
              {name}
            </Typography>
            <Typography component="dd" variant="h5">
              {counts[outcome as keyof typeof counts].toLocaleString('en')}
            </Typography>
          </Stack>
        ))}
      </Box>
      {notes.map(({ reason, count, examples }) => (
        <Typography key={reason} component="details" variant="body2">
          <summary>
            {reason} ({count.toLocaleString('en')})
          </summary>
          <Lines
            lines={count > examples.length ? [...examples, `and ${count - examples.length} more`] : examples}
          />
        </Typography>
      ))}
    </>
  );
}
