import FilePen from 'lucide-react-native/icons/file-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import {ListRow, Section} from '@components/ui';
import {formatIst, type PanApplication} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import type {RouteProps} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {usePanDraftsStore} from '../../data/pan-drafts.store';
import {getPanStage} from '../../domain/pan-stage';
import {DraftCard} from '../components/DraftCard';
import {usePanApplications} from '../hooks/usePanApplications';
import {STAGE_TONES} from '../stage-tones';

const START_OPTIONS = [
  {kind: 'new', icon: FilePlus},
  {kind: 'correction', icon: FilePen},
] as const;

export function PanScreen({navigation}: RouteProps<'Pan'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const applications = usePanApplications();
  const drafts = usePanDraftsStore(state => state.drafts);

  const renderApplication = (application: PanApplication) => {
    const {kind, ack_no, created_at} = application;
    const stage = getPanStage(application);
    const summary = `${t(`pan.kinds.${kind}`)} · ${formatIst(created_at, 'dayMonth', language)}`;
    const detail = application.rejection_reason ?? ack_no;
    return (
      <ListRow
        title={application.applicant_name}
        subtitle={detail ? `${summary}\n${detail}` : summary}
        pill={{label: t(`pan.stages.${stage}`), tone: STAGE_TONES[stage]}}
        onPress={() => navigation.navigate('PanApplication', {application})}
      />
    );
  };

  const startRows = START_OPTIONS.map(({kind, icon}) => (
    <ListRow
      key={kind}
      icon={icon}
      title={t(`pan.kinds.${kind}`)}
      subtitle={t(`pan.kindHints.${kind}`)}
      onPress={() =>
        navigation.navigate('PanForm', {kind, draftId: generateUuid()})
      }
    />
  ));

  return (
    <AppScreen title={t('pan.title')} layout="list">
      <PagedList
        list={applications}
        renderItem={renderApplication}
        header={
          <>
            {startRows}
            {drafts.map(draft => (
              <DraftCard key={draft.id} draft={draft} />
            ))}
            <Section title={t('pan.applications')} />
          </>
        }
        empty={{
          icon: SERVICE_ICONS.pan,
          title: t('pan.emptyTitle'),
          message: t('pan.emptyMessage'),
        }}
      />
    </AppScreen>
  );
}
