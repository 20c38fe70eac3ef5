import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, MessageCard} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';

import type {TableFileState} from '../hooks/useTableFile';

interface FilePromptProps {
  title: string;
  heading: string;
  message: string;
  tableFile: TableFileState<unknown>;
  children?: ReactNode;
}

/** The screen before a file is accepted: what to choose, and why the last file was refused. */
export function FilePrompt({
  title,
  heading,
  message,
  tableFile,
  children,
}: FilePromptProps) {
  const {t} = useTranslation();
  const {error, isPending, pickFile} = tableFile;
  return (
    <AppScreen
      title={title}
      requiresNetwork
      footer={
        <Button
          title={t(isPending ? 'imports.reading' : 'imports.chooseFile')}
          loading={isPending}
          onPress={pickFile}
        />
      }>
      <ErrorBanner error={error} />
      <MessageCard
        icon={FileSpreadsheet}
        tone="primary"
        title={heading}
        message={message}
      />
      {children}
    </AppScreen>
  );
}
