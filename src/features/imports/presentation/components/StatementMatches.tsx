import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Card} from '@components/ui';
import type {BankStatementPreview, MatchedTopup, WaitingTopup} from '@contract';
import {useAppNavigation} from '@shared/routes';

import {useBatchRun} from '../hooks/useBatchRun';
import type {TableFileState} from '../hooks/useTableFile';
import {ApproveMatchesSheet} from './ApproveMatchesSheet';
import {BatchStatus} from './BatchStatus';
import {FileResultScreen} from './FileResultScreen';
import {
  CreditDetails,
  DoubtfulTopupCard,
  WaitingTopupRow,
} from './StatementRows';
import {StatementSummary} from './StatementSummary';

interface StatementMatchesProps {
  preview: BankStatementPreview;
  tableFile: TableFileState<unknown>;
}

export function StatementMatches({preview, tableFile}: StatementMatchesProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {run, startRun} = useBatchRun(tableFile.reloadFile);
  const [selectedTopups, setSelectedTopups] = useState<MatchedTopup[] | null>(
    null,
  );
  const isBusy = tableFile.isPending || Boolean(run?.isRunning);
  const progressText = t('imports.bank.progress', {
    done: run?.doneCount,
    total: run?.totalCount,
  });

  // The request can be decided on its own screen, so the file is matched again on return.
  const openTopup = ({id}: WaitingTopup) => {
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      tableFile.reloadFile();
    });
    navigation.navigate('TopupReview', {topupId: id});
  };
  const renderTopup = (topup: WaitingTopup) => (
    <WaitingTopupRow topup={topup} onOpen={() => openTopup(topup)} />
  );

  const groups = [
    {label: t('imports.bank.matched'), rows: preview.matched.map(renderTopup)},
    {
      label: t('imports.bank.doubtful'),
      rows: preview.doubtful.map(topup => (
        <DoubtfulTopupCard
          topup={topup}
          isBusy={isBusy}
          onApprove={() => setSelectedTopups([topup])}
          onOpen={() => openTopup(topup)}
        />
      )),
    },
    {
      label: t('imports.bank.notFound'),
      rows: preview.not_found.map(renderTopup),
    },
    {
      label: t('imports.bank.unclaimed'),
      count: preview.unclaimed_count,
      rows: preview.unclaimed.map(credit => (
        <Card>
          <CreditDetails credit={credit} />
        </Card>
      )),
    },
  ];

  const approveButton = preview.matched.length > 0 && (
    <Button
      title={t('imports.bank.approveAll', {total: preview.matched.length})}
      loading={isBusy}
      onPress={() => setSelectedTopups(preview.matched)}
    />
  );
  return (
    <>
      <FileResultScreen
        title={t('imports.bank.title')}
        tableFile={tableFile}
        groups={groups}
        isBusy={isBusy}
        footer={
          (run || approveButton) && (
            <BatchStatus run={run} progressText={progressText}>
              {approveButton}
            </BatchStatus>
          )
        }>
        <StatementSummary totals={preview} />
      </FileResultScreen>
      {selectedTopups && (
        <ApproveMatchesSheet
          topups={selectedTopups}
          startRun={startRun}
          onClose={() => setSelectedTopups(null)}
        />
      )}
    </>
  );
}
