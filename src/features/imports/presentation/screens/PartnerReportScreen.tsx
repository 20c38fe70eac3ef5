import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';

import {FilePrompt} from '../components/FilePrompt';
import {ReportComparison} from '../components/ReportComparison';
import {useTableFile} from '../hooks/useTableFile';

export function PartnerReportScreen() {
  const {t} = useTranslation();
  const tableFile = useTableFile(file =>
    callFunction('comparePartnerReport', file),
  );
  if (tableFile.upload)
    return (
      <ReportComparison
        comparison={tableFile.upload.result}
        tableFile={tableFile}
      />
    );
  return (
    <FilePrompt
      title={t('adminImports.report.title')}
      heading={t('adminImports.report.heading')}
      message={t('adminImports.report.message')}
      tableFile={tableFile}
    />
  );
}
