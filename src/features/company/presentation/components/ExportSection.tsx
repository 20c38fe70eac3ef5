import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {ListRow, Section, Sheet, Text} from '@components/ui';
import {COMPANY_EXPORTS, type CompanyExport, formatPeriod} from '@contract';
import {DocumentButtons} from '@shared/documents/DocumentButtons';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

export function ExportSection({period}: {period: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const periodText = formatPeriod(period, useLanguage());
  const [openKind, setOpenKind] = useState<CompanyExport | null>(null);
  return (
    <Section title={t('company.exports.title')}>
      {COMPANY_EXPORTS.map(kind => (
        <ListRow
          key={kind}
          icon={FileSpreadsheet}
          title={t(`company.exports.${kind}.title`)}
          subtitle={periodText}
          onPress={() => setOpenKind(kind)}
        />
      ))}
      <ListRow
        icon={FileSpreadsheet}
        title={t('company.exports.tds.title')}
        subtitle={t('company.exports.tds.summary')}
        onPress={() => navigation.navigate('AdminTax')}
      />
      {openKind && (
        <Sheet
          title={t(`company.exports.${openKind}.title`)}
          onClose={() => setOpenKind(null)}>
          <Text variant="small">
            {t(`company.exports.${openKind}.message`, {period: periodText})}
          </Text>
          <DocumentButtons
            format="CSV"
            fetchDocument={() =>
              callFunction('getCompanyCsv', {kind: openKind, period})
            }
          />
        </Sheet>
      )}
    </Section>
  );
}
