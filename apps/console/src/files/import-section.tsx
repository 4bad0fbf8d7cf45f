import UploadIcon from '@mui/icons-material/UploadFile';
import { Alert, Button, LinearProgress, MenuItem, Stack, TextField, Typography } from '@mui/material';
import {
  IMPORT_KINDS,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportProgress,
  MEGABYTE,
} from '@petcare/domain/imports/report';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useRefresh } from 'react-admin';
import { Link } from 'react-router';

import { FieldRow, Section } from '../design/section';
import { fieldName } from '../records/describe-change';
import { ReportSummary } from './report-summary';
import { type Upload, uploadFile } from './transfer-file';

const ENCODINGS = {
  'utf-8': 'UTF-8 (usual)',
  'windows-874': 'Windows-874 (CSV from Thai Excel)',
  'utf-16': 'UTF-16 (Excel’s Unicode Text)',
};

const NOTE = `CSV, TSV or XLSX; for providers also OpenStreetMap and Overture files. Up to ${IMPORT_LIMITS.bytes / MEGABYTE} MB. You see a preview before anything changes.`;

type Choice = Pick<Upload, 'kind' | 'encoding'> & { file?: File };

function Progress({ progress, dryRun }: { progress?: ImportProgress; dryRun: boolean }): ReactElement {
  const step = !progress
    ? 'Uploading'
    : progress.stage === 'reading'
      ? 'Reading'
      : dryRun
        ? 'Comparing'
        : 'Saving';
  const percent = progress && Math.floor(progress.fraction * 100);
  return (
    <Stack gap={1}>
      <Typography variant="body2">{percent === undefined ? `${step}…` : `${step}: ${percent}%`}</Typography>
      <LinearProgress
        aria-label={step}
        variant={progress ? 'determinate' : 'indeterminate'}
        value={percent}
      />
    </Stack>
  );
}

export function ImportSection(): ReactElement {
  const [choice, setChoice] = useState<Choice>({ kind: IMPORT_KINDS[0], encoding: 'utf-8' });
  const [progress, setProgress] = useState<ImportProgress>();
  const picker = useRef<HTMLInputElement>(null);
  const refresh = useRefresh();
  const {
    mutate,
    reset,
    data: report,
    error,
    isPending,
    variables: sent,
  } = useMutation({
    mutationFn: (upload: Upload) => uploadFile(upload, setProgress),
    onMutate: () => setProgress(undefined),
    onSuccess: (_report, { dryRun }) => {
      if (dryRun) return;
      setChoice({ ...choice, file: undefined });
      refresh();
    },
  });

  function choose(change: Partial<Choice>): void {
    const { file, ...options } = { ...choice, ...change };
    setChoice({ file, ...options });
    if (file) mutate({ file, ...options, dryRun: true });
    else reset();
  }

  const accepted = sent && report?.problems.length === 0;
  return (
    <Section title="Import" note={NOTE}>
      <FieldRow>
        <TextField
          select
          label="The file holds"
          value={choice.kind}
          disabled={isPending}
          onChange={({ target }) => choose({ kind: target.value as ImportKind })}
        >
          {IMPORT_KINDS.map((kind) => (
            <MenuItem key={kind} value={kind}>
              {fieldName(kind)}
            </MenuItem>
          ))}
        </TextField>
        <TextField
          select
          label="Text encoding"
          value={choice.encoding}
          disabled={isPending}
          onChange={({ target }) => choose({ encoding: target.value })}
        >
          {Object.entries(ENCODINGS).map(([encoding, name]) => (
            <MenuItem key={encoding} value={encoding}>
              {name}
            </MenuItem>
          ))}
        </TextField>
        <Button
          variant="outlined"
          size="large"
          startIcon={<UploadIcon />}
          disabled={isPending}
          onClick={() => picker.current?.click()}
          sx={{ flexShrink: 0 }}
        >
          Choose a file
        </Button>
      </FieldRow>
      <input
        ref={picker}
        type="file"
        hidden
        onChange={({ target }) => {
          choose({ file: target.files?.[0] });
          // So that the same file can be chosen again once it is fixed.
          target.value = '';
        }}
      />
      {sent && isPending && <Progress progress={progress} dryRun={sent.dryRun} />}
      {error && <Alert severity="error">{error.message}</Alert>}
      {accepted && (
        <Alert severity={sent.dryRun ? 'info' : 'success'}>
          {sent.dryRun
            ? `Preview of ${sent.file.name}. Nothing has changed yet.`
            : `${sent.file.name} was imported.`}
        </Alert>
      )}
      {report && <ReportSummary report={report} />}
      {accepted && sent.dryRun && (
        <Stack direction="row" gap={1}>
          <Button variant="contained" size="large" onClick={() => mutate({ ...sent, dryRun: false })}>
            Import {sent.kind}
          </Button>
          <Button size="large" onClick={() => choose({ file: undefined })}>
            Cancel
          </Button>
        </Stack>
      )}
      {accepted && !sent.dryRun && report.counts.forReview > 0 && (
        <Button
          component={Link}
          to="/duplicates"
          variant="contained"
          size="large"
          sx={{ alignSelf: 'flex-start' }}
        >
          Review possible duplicates
        </Button>
      )}
    </Section>
  );
}
