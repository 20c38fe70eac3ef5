import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import type {RouteProps} from '@shared/routes';

import {getAuditSource} from '../../data/admin.sources';
import {AuditCard} from '../components/AuditCard';

export function AuditLogScreen({route}: RouteProps<'AdminAudit'>) {
  const {t} = useTranslation();
  const records = usePagedList(getAuditSource(route.params?.userId));
  return (
    <AppScreen title={t('admin.audit.title')} layout="list">
      <PagedList
        list={records}
        renderItem={record => <AuditCard record={record} />}
        empty={{
          icon: ScrollText,
          title: t('admin.audit.emptyTitle'),
          message: t('admin.audit.emptyMessage'),
        }}
      />
    </AppScreen>
  );
}
