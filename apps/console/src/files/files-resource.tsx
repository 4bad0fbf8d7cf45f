import DownloadIcon from '@mui/icons-material/Download';
import ImportExportIcon from '@mui/icons-material/ImportExport';
import { Alert, Button, Stack, Typography } from '@mui/material';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  IMPORT_KINDS,
  type ImportKind,
} from '@petcare/domain/imports/report';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { type ResourceProps, Title } from 'react-admin';

import { Section } from '../design/section';
import { fieldName } from '../records/describe-change';
import { ImportSection } from './import-section';
import { downloadExport } from './transfer-file';

const TITLE = 'Import and export';

function ExportRow({ kind }: { kind: ImportKind }): ReactElement {
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: (format: ExportFormat) => downloadExport(kind, format),
  });
  return (
    <>
      <Stack direction="row" alignItems="center" gap={1}>
        <Typography flex={1}>{fieldName(kind)}</Typography>
        {EXPORT_FORMATS.map((format) => (
          <Button
            key={format}
            aria-label={`Export ${kind} as ${format.toUpperCase()}`}
            startIcon={<DownloadIcon />}
            loading={isPending && variables === format}
            onClick={() => mutate(format)}
          >
            {format.toUpperCase()}
          </Button>
        ))}
      </Stack>
      {error && <Alert severity="error">{error.message}</Alert>}
    </>
  );
}

export const filesResource: ResourceProps = {
  name: 'files',
  options: { label: TITLE },
  icon: ImportExportIcon,
  list: (
    <Stack gap={2} mt={2} maxWidth={900}>
      <Title title={TITLE} preferenceKey={false} />
      <ImportSection />
      <Section
        title="Export"
        note="An exported sheet imports back unchanged, so it is also the template for your own."
      >
        {IMPORT_KINDS.map((kind) => (
          <ExportRow key={kind} kind={kind} />
        ))}
      </Section>
    </Stack>
  ),
};
