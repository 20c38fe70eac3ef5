import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChipGroup} from '@components/filters';
import {Button, Text} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';

import type {TableFileState} from '../hooks/useTableFile';

/** One of the lists into which a file's rows are sorted. */
export interface ResultGroup {
  label: string;
  rows: ReactElement[];
  /** Set if `rows` may be only the first of them. */
  count?: number;
}

interface FileResultScreenProps {
  title: string;
  tableFile: TableFileState<unknown>;
  groups: ResultGroup[];
  /** Prevents choosing another file. */
  isBusy?: boolean;
  footer?: ReactNode;
  /** The summary above the lists. */
  children: ReactNode;
}

/** The screen of an accepted file. It opens on the first group that has rows. */
export function FileResultScreen({
  title,
  tableFile: {upload, error, isPending, pickFile, reloadFile},
  groups,
  isBusy,
  footer,
  children,
}: FileResultScreenProps) {
  const {t} = useTranslation();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const groupIndex =
    chosenIndex ??
    Math.max(
      0,
      groups.findIndex(group => group.rows.length > 0),
    );
  const {rows = [], count = 0} = groups[groupIndex] ?? {};

  return (
    <AppScreen title={title} layout="list" requiresNetwork footer={footer}>
      <PagedList
        list={{
          data: rows.map((row, index) => ({id: `${groupIndex}_${index}`, row})),
          error: null,
          dataUpdatedAt: upload?.loadedAt ?? 0,
          refetch: reloadFile,
        }}
        renderItem={({row}) => row}
        empty={{icon: ClipboardCheck, title: t('imports.emptyGroup')}}
        header={
          <>
            <View className="-my-2 flex-row items-center gap-3">
              <Text variant="small" numberOfLines={2} className="flex-1">
                {upload?.file.file_name}
              </Text>
              <Button
                variant="link"
                title={t('imports.changeFile')}
                loading={isPending}
                disabled={isBusy}
                onPress={pickFile}
              />
            </View>
            <ErrorBanner error={error} onRetry={reloadFile} />
            {children}
            <ChipGroup
              layout="wrap"
              label={title}
              options={groups.map((group, index) => ({
                value: String(index),
                label: `${group.label} (${group.count ?? group.rows.length})`,
              }))}
              value={String(groupIndex)}
              onChange={value => setChosenIndex(Number(value))}
            />
            {count > rows.length && (
              <Text variant="caption">
                {t('imports.truncated', {shown: rows.length, total: count})}
              </Text>
            )}
          </>
        }
      />
    </AppScreen>
  );
}
