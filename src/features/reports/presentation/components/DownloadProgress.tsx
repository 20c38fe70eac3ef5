import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@components/ui';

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
  const percent = Math.round((100 * receivedRowCount) / totalRowCount);
  const label = t('reports.statement.progress', {
    received: receivedRowCount,
    total: totalRowCount,
  });
  return (
    <View className="gap-1.5">
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 bg-primary" style={{width: `${percent}%`}} />
      </View>
      <Text variant="small">{label}</Text>
      {isInterrupted && (
        <Text variant="label">{t('reports.statement.resumeHint')}</Text>
      )}
    </View>
  );
}
