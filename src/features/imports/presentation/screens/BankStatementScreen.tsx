import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';

import {FilePrompt} from '../components/FilePrompt';
import {StatementMatches} from '../components/StatementMatches';
import {useTableFile} from '../hooks/useTableFile';

export function BankStatementScreen() {
  const {t} = useTranslation();
  const tableFile = useTableFile(file =>
    callFunction('previewBankStatement', file),
  );
  if (tableFile.upload)
    return (
      <StatementMatches
        preview={tableFile.upload.result}
        tableFile={tableFile}
      />
    );
  return (
    <FilePrompt
      title={t('imports.bank.title')}
      heading={t('imports.bank.heading')}
      message={t('imports.bank.message')}
      tableFile={tableFile}
    />
  );
}
