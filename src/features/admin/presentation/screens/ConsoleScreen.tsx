import {useTranslation} from 'react-i18next';

import {ListRow, Section} from '@components/ui';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

import {CONSOLE_ENTRIES, CONSOLE_GROUPS} from '../console-entries';

export function ConsoleScreen({navigation}: RouteProps<'AdminConsole'>) {
  const {t} = useTranslation();
  return (
    <AppScreen title={t('dashboard.tiles.admin')}>
      {CONSOLE_GROUPS.map(group => (
        <Section key={group} title={t(`adminHome.groups.${group}`)}>
          {CONSOLE_ENTRIES[group].map(({textKey, icon, route}) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`${textKey}.title`)}
              subtitle={t(`${textKey}.summary`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Section>
      ))}
    </AppScreen>
  );
}
