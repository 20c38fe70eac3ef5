import {Fragment} from 'react';
import {View} from 'react-native';

import {Text, type TextProps} from '@components/ui';
import type {ReceiptDescription} from '@contract';
import {MarkImage} from '@shared/bill-system/MarkImage';

/** Paper has one ink and one width, whatever the phone's text size. */
function SlipText(props: TextProps) {
  return (
    <Text variant="small" tone="ink" allowFontScaling={false} {...props} />
  );
}

function CenteredText(props: TextProps) {
  return props.children ? (
    <SlipText className="text-center" {...props} />
  ) : null;
}

function Rule() {
  return <View className="my-1.5 h-px bg-ink" />;
}

interface SlipLayoutProps {
  receipt: ReceiptDescription;
  onMarkLoadEnd(): void;
}

/** A receipt as a picture slip shows it. */
export function SlipLayout({receipt, onMarkLoadEnd}: SlipLayoutProps) {
  return (
    <>
      <CenteredText variant="strong">{receipt.shopName}</CenteredText>
      <CenteredText>{receipt.title}</CenteredText>
      <CenteredText variant="title">{receipt.amount}</CenteredText>
      <CenteredText variant="figure">{receipt.status?.label}</CenteredText>
      {receipt.sections.map((rows, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <Rule />
          {rows.map(({label, value}, rowIndex) => (
            <View
              key={rowIndex}
              className="flex-row flex-wrap items-baseline gap-x-2">
              <SlipText className="shrink">{label}</SlipText>
              <SlipText
                weight="semibold"
                className="max-w-full shrink grow text-right">
                {value}
              </SlipText>
            </View>
          ))}
        </Fragment>
      ))}
      <Rule />
      {receipt.notes.map((note, noteIndex) => (
        <SlipText key={noteIndex}>{note}</SlipText>
      ))}
      {receipt.mark && (
        <View className="items-center py-1.5">
          <MarkImage
            mark={receipt.mark}
            height={40}
            onLoadEnd={onMarkLoadEnd}
          />
        </View>
      )}
      <CenteredText>{receipt.footer}</CenteredText>
    </>
  );
}
