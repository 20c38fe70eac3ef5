import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Button, Card, Text} from '@components/ui';
import {AGENT_TEMPLATE_HEADERS} from '@contract';
import {useDevices} from '@providers/devices.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import {AgentDryRun} from '../components/AgentDryRun';
import {FilePrompt} from '../components/FilePrompt';
import {useTableFile} from '../hooks/useTableFile';

export function AgentImportScreen() {
  const {t} = useTranslation();
  const {files} = useDevices();
  const tableFile = useTableFile(file =>
    callFunction('previewAgentImport', file),
  );
  const {mutate: shareTemplate, error} = useMutation({
    mutationFn: () =>
      files.shareFile({
        name: 'khidki-agents.csv',
        mimeType: 'text/csv',
        encoding: 'utf8',
        // The byte order mark makes Excel keep the file in UTF-8.
        data: `\ufeff${Object.values(AGENT_TEMPLATE_HEADERS).join()}\r\n`,
      }),
  });

  if (tableFile.upload)
    return (
      <AgentDryRun preview={tableFile.upload.result} tableFile={tableFile} />
    );
  return (
    <FilePrompt
      title={t('adminImports.agents.title')}
      heading={t('adminImports.agents.heading')}
      message={t('adminImports.agents.message')}
      tableFile={tableFile}>
      <Card>
        <Text variant="small">{t('adminImports.agents.templateHint')}</Text>
        <Button
          variant="secondary"
          title={t('adminImports.agents.template')}
          onPress={shareTemplate}
        />
        <ErrorBanner error={error} />
      </Card>
    </FilePrompt>
  );
}
