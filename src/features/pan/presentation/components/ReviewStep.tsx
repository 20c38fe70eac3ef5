import Pencil from 'lucide-react-native/icons/pencil';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {callFunction} from '@api/call';
import {Checkbox} from '@components/form';
import {
  Button,
  Card,
  DetailRows,
  IconButton,
  Skeleton,
  Text,
} from '@components/ui';
import {formatApplicantName, formatRupees, getTransactionId} from '@contract';
import {useProfile} from '@providers/profile.context';
import {CheckoutSheet} from '@shared/checkout/CheckoutSheet';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useLanguage} from '@store/preferences.store';

import {
  deletePanDraft,
  setPanDraftTransaction,
} from '../../data/pan-drafts.store';
import type {InputStep, ParsedPanForm} from '../../domain/pan-form';
import {type PanPrice, usePanPrice} from '../hooks/usePanPrice';
import {listReviewSections} from '../review-sections';
import {StepScreen} from './StepScreen';

interface ReviewStepProps {
  draftId: string;
  application: ParsedPanForm;
  onEdit(step: InputStep): void;
}

export function ReviewStep({draftId, application, onEdit}: ReviewStepProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const userId = useProfile().id;
  const {data: price, error, refetch} = usePanPrice();
  const [hasConsent, setHasConsent] = useState(false);
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);
  const hasLostReply = useRef(false);

  const startCheckout = ({feePaise, marginPaise}: PanPrice) =>
    setIntent({
      service: 'pan',
      amountPaise: feePaise,
      customerNumber: application.applicant.aadhaar,
      rows: [
        {
          label: t('pan.steps.identity'),
          value: formatApplicantName(application.applicant),
        },
        {label: t('pan.fee'), value: formatRupees(feePaise)},
        {label: t('pan.margin'), value: formatRupees(marginPaise)},
      ],
      send(credentials) {
        setPanDraftTransaction(
          draftId,
          getTransactionId(userId, credentials.client_ref),
        );
        return callFunction('submitPan', {
          ...application,
          ...credentials,
          fee_paise: feePaise,
          consent: true,
        }).catch(failure => {
          if (failure.kind === 'unreachable') hasLostReply.current = true;
          // Nothing was sent, so the draft and its photos can be resumed again.
          if (!hasLostReply.current) setPanDraftTransaction(draftId, null);
          throw failure;
        });
      },
      onResult({status}) {
        if (status === 'success') deletePanDraft(draftId);
      },
    });

  const pricePlaceholder = error ? (
    <ErrorBanner error={error} onRetry={refetch} />
  ) : (
    <Skeleton rowCount={1} />
  );
  const footer = price ? (
    <>
      <Checkbox
        label={t('pan.consent')}
        isChecked={hasConsent}
        onChange={setHasConsent}
      />
      <Button
        title={t('pan.submit', {amount: formatRupees(price.feePaise)})}
        disabled={!hasConsent}
        onPress={() => startCheckout(price)}
      />
    </>
  ) : (
    pricePlaceholder
  );

  return (
    <>
      <StepScreen kind={application.kind} step="review" footer={footer}>
        {listReviewSections(application, t, language).map(({step, rows}) => (
          <Card key={step}>
            <View className="-mt-1 flex-row flex-wrap items-center justify-end gap-x-3">
              <Text variant="strong" className="flex-auto">
                {t(`pan.steps.${step}`)}
              </Text>
              <IconButton
                icon={Pencil}
                label={t('pan.editStep', {step: t(`pan.steps.${step}`)})}
                onPress={() => onEdit(step)}
              />
            </View>
            <DetailRows rows={rows} />
          </Card>
        ))}
      </StepScreen>
      {intent && (
        <CheckoutSheet intent={intent} onClose={() => setIntent(null)} />
      )}
    </>
  );
}
