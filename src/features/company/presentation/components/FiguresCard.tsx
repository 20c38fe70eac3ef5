import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Card, DetailRows, Pill, type PillProps, Text} from '@components/ui';
import type {ReceiptRow} from '@contract';

interface FiguresCardProps {
  title: string;
  pill?: PillProps;
  rows: ReceiptRow[];
  note?: string;
  children?: ReactNode;
}

export function FiguresCard({
  title,
  pill,
  rows,
  note,
  children,
}: FiguresCardProps) {
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        {pill && <Pill {...pill} />}
      </View>
      <DetailRows rows={rows} />
      {note ? <Text variant="caption">{note}</Text> : null}
      {children}
    </Card>
  );
}
