import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Banner, Button, ListRow} from '@components/ui';
import {
  AGENT_TEMPLATE_HEADERS,
  type AgentImportPreview,
  formatRupees,
} from '@contract';
import {describeRefusal} from '@i18n/messages';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {HeroCard} from '@shared/layout/HeroCard';

import {buildAgentBatches} from '../../domain/agent-batches';
import {useBatchRun} from '../hooks/useBatchRun';
import type {TableFileState} from '../hooks/useTableFile';
import {BatchStatus} from './BatchStatus';
import {ControlTotalSheet} from './ControlTotalSheet';
import {FileResultScreen} from './FileResultScreen';

interface AgentDryRunProps {
  preview: AgentImportPreview;
  tableFile: TableFileState<unknown>;
}

export function AgentDryRun({preview, tableFile}: AgentDryRunProps) {
  const {t} = useTranslation();
  const {run, startRun} = useBatchRun(tableFile.reloadFile);
  const [sheet, setSheet] = useState<'total' | 'pin' | null>(null);
  const {new_agents: agents, problems, problem_count, imported_count} = preview;
  const importTitle = t('adminImports.agents.start', {total: agents.length});
  const creditPaise = agents.reduce(
    (sum, agent) => sum + agent.opening_paise,
    0,
  );
  const closeSheet = () => setSheet(null);

  const groups = [
    {
      label: t('adminImports.agents.problems'),
      count: problem_count,
      rows: problems.map(({row_number, column, value, refusal}) => (
        <ListRow
          title={`${t('adminImports.row', {row: row_number})} · ${AGENT_TEMPLATE_HEADERS[column]}${value && `: ${value}`}`}
          subtitle={describeRefusal(refusal)}
        />
      )),
    },
    {
      label: t('adminImports.agents.ready'),
      rows: agents.map(agent => (
        <ListRow
          title={agent.name}
          subtitle={`${agent.mobile} · ${agent.shop_name}`}
          value={formatRupees(agent.opening_paise)}
          valueCaption={t(`adminImports.agents.roles.${agent.role}`)}
        />
      )),
    },
  ];

  const importButton = problem_count === 0 && agents.length > 0 && (
    <Button
      title={importTitle}
      loading={tableFile.isPending}
      onPress={() => setSheet('total')}
    />
  );
  const progressText = t('adminImports.agents.progress', {
    done: run?.doneCount,
    total: run?.totalCount,
  });
  return (
    <>
      <FileResultScreen
        title={t('adminImports.agents.title')}
        tableFile={tableFile}
        groups={groups}
        isBusy={run?.isRunning}
        footer={
          (run || importButton) && (
            <BatchStatus run={run} progressText={progressText}>
              {importButton}
            </BatchStatus>
          )
        }>
        <HeroCard
          label={t('adminImports.agents.total')}
          figure={formatRupees(preview.total_paise)}
          tiles={[
            {
              label: t('adminImports.agents.ready'),
              value: String(agents.length),
            },
            {
              label: t('adminImports.agents.imported'),
              value: String(imported_count),
            },
          ]}
        />
        {problem_count > 0 && (
          <Banner
            tone="danger"
            message={t('adminImports.agents.fixProblems')}
          />
        )}
        {imported_count > 0 && (
          <Banner tone="primary" message={t('adminImports.agents.nextStep')} />
        )}
      </FileResultScreen>
      {sheet === 'total' && (
        <ControlTotalSheet
          totalPaise={preview.total_paise}
          onConfirm={() => setSheet('pin')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'pin' && (
        <PinActionSheet
          title={importTitle}
          rows={[
            {
              label: t('adminImports.agents.credit'),
              value: formatRupees(creditPaise),
              isTotal: true,
            },
          ]}
          confirmTitle={t('adminImports.agents.confirm')}
          action={pin =>
            startRun(buildAgentBatches(agents), batch =>
              callFunction('importAgents', {pin, agents: batch}),
            )
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
