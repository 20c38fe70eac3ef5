import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {callFunction} from '@api/call';
import {Banner, DetailRows, Sheet, Text} from '@components/ui';
import {
  type DocumentFile,
  formatDayRange,
  MAX_STATEMENT_ROWS,
  type StatementRequest,
} from '@contract';
import {DocumentButtons} from '@shared/documents/DocumentButtons';

import {useCsvDownload} from '../hooks/useCsvDownload';
import {DownloadProgress} from './DownloadProgress';

interface FormatOptionProps {
  format: keyof typeof MAX_STATEMENT_ROWS;
  rowCount: number;
  fetchDocument(): Promise<DocumentFile>;
}

/** The buttons of one format, or the reason why `rowCount` does not fit it. */
function FormatOption({format, rowCount, fetchDocument}: FormatOptionProps) {
  const {t} = useTranslation();
  const maxRows = MAX_STATEMENT_ROWS[format];
  return (
    <View className="gap-2 border-t border-border pt-3">
      <Text variant="small" tone="neutral">
        {t(`reports.statement.hints.${format}`, {maxRows})}
      </Text>
      {rowCount > maxRows ? (
        <Banner
          tone="pending"
          message={t('refusals.statement_too_long', {max_rows: maxRows})}
        />
      ) : (
        <DocumentButtons format={format} fetchDocument={fetchDocument} />
      )}
    </View>
  );
}

interface StatementSheetProps {
  request: StatementRequest;
  /** Transactions of every status that match `request`. */
  rowCount: number;
  onClose(): void;
}

export function StatementSheet({
  request,
  rowCount,
  onClose,
}: StatementSheetProps) {
  const {t} = useTranslation();
  const csv = useCsvDownload(request);
  const {service, language} = request;
  return (
    <Sheet title={t('reports.statement.title')} onClose={onClose}>
      <DetailRows
        rows={[
          {
            label: t('reports.period'),
            value: formatDayRange(request, language),
          },
          {
            label: t('reports.service'),
            value: t(service ? `services.${service}` : 'reports.allServices'),
          },
          {label: t('reports.statement.rowCount'), value: String(rowCount)},
        ]}
      />
      <FormatOption
        format="CSV"
        rowCount={rowCount}
        fetchDocument={csv.fetchFile}
      />
      {csv.receivedRowCount !== null && (
        <DownloadProgress
          receivedRowCount={csv.receivedRowCount}
          totalRowCount={rowCount}
          isInterrupted={!csv.isFetching}
        />
      )}
      <FormatOption
        format="PDF"
        rowCount={rowCount}
        fetchDocument={() => callFunction('getStatementPdf', request)}
      />
    </Sheet>
  );
}
