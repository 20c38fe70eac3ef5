import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ProgressBar, Text} from '@components/ui';

interface DownloadProgressProps {
  receivedRowCount: number;
  totalRowCount: number;
  isInterrupted: boolean;
}

export function DownloadProgress({
  receivedRowCount,
  totalRowCount,
  isInterrupted,
}: DownloadProgressProps) {
  const {t} = useTranslation();
  const label = t('reports.statement.progress', {
    received: receivedRowCount,
    total: totalRowCount,
  });
  return (
    <View className="gap-1.5">
      <ProgressBar label={label} fraction={receivedRowCount / totalRowCount} />
      {isInterrupted && (
        <Text variant="label">{t('reports.statement.resumeHint')}</Text>
      )}
    </View>
  );
}
