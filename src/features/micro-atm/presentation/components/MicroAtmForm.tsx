import Bluetooth from 'lucide-react-native/icons/bluetooth';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button, ListRow} from '@components/ui';
import {
  formatRupees,
  matmAmountSchema,
  rupeesSchema,
  toRupeesText,
} from '@contract';
import type {CardReaderDriver} from '@services/card-reader/card-reader.types';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {usePairedDevice} from '@shared/bluetooth/paired-devices.store';
import {PairingSheet} from '@shared/bluetooth/PairingSheet';
import {AmountField} from '@shared/forms/AmountField';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {ServiceScreen} from '@shared/layout/ServiceScreen';

import {CardWithdrawalSheet} from './CardWithdrawalSheet';

const PRESETS_PAISE = [50_000, 100_000, 200_000, 300_000, 500_000, 1_000_000];

const formSchema = z.object({amountPaise: rupeesSchema.pipe(matmAmountSchema)});

/** A `pairing` step with an amount continues to that withdrawal. */
type Step =
  | {name: 'form'}
  | {name: 'pairing'; amountPaise?: number}
  | {name: 'withdrawal'; amountPaise: number; attemptIndex: number};

interface MicroAtmFormProps {
  driver: CardReaderDriver;
  initialPaise: number | undefined;
}

export function MicroAtmForm({driver, initialPaise}: MicroAtmFormProps) {
  const {t} = useTranslation();
  const reader = usePairedDevice('reader');
  const form = useSchemaForm(formSchema, {
    amountPaise: initialPaise ? toRupeesText(initialPaise) : '',
  });
  const [step, setStep] = useState<Step>({name: 'form'});
  const validAmountPaise = formSchema.safeParse(form.watch()).data?.amountPaise;

  const showForm = () => setStep({name: 'form'});
  const startPairing = (amountPaise?: number) =>
    setStep({name: 'pairing', amountPaise});
  const startWithdrawal = (amountPaise: number, attemptIndex = 0) =>
    setStep({name: 'withdrawal', amountPaise, attemptIndex});

  const footer = (
    <Button
      icon={SERVICE_ICONS.matm}
      title={
        validAmountPaise
          ? t('microAtm.startForAmount', {
              amount: formatRupees(validAmountPaise),
            })
          : t('microAtm.start')
      }
      onPress={form.handleSubmit(({amountPaise}) =>
        reader ? startWithdrawal(amountPaise) : startPairing(amountPaise),
      )}
    />
  );

  return (
    <>
      <ServiceScreen service="matm" title={t('services.matm')} footer={footer}>
        <ListRow
          icon={Bluetooth}
          iconTone={reader ? 'primary' : 'neutral'}
          title={reader?.name ?? t('devices.reader.pair')}
          subtitle={t(reader ? 'microAtm.changeReader' : 'devices.notPaired')}
          onPress={startPairing}
        />
        <AmountField
          form={form}
          name="amountPaise"
          hint={t('microAtm.amountHint')}
          presetsPaise={PRESETS_PAISE}
        />
      </ServiceScreen>
      {step.name === 'pairing' && (
        <PairingSheet
          kind="reader"
          profiles={[driver.profile]}
          onPaired={() => step.amountPaise && startWithdrawal(step.amountPaise)}
          onClose={showForm}
        />
      )}
      {step.name === 'withdrawal' && reader && (
        <CardWithdrawalSheet
          key={step.attemptIndex}
          driver={driver}
          readerId={reader.id}
          amountPaise={step.amountPaise}
          onRetry={() =>
            startWithdrawal(step.amountPaise, step.attemptIndex + 1)
          }
          onPairAnother={() => startPairing(step.amountPaise)}
          onClose={showForm}
        />
      )}
    </>
  );
}
