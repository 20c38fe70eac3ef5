import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, ConfirmSheet, Text} from '@components/ui';
import {formatApplicantName} from '@contract';
import {useDevices} from '@providers/devices.context';
import {useAppNavigation} from '@shared/routes';
import {
  discardSavedForm,
  useInterruptedForms,
} from '@shared/saved-forms/saved-forms.store';
import {useFormResumption} from '@shared/saved-forms/useFormResumption';

import {deletePanDraft, type PanDraft} from '../../data/pan-drafts.store';
import {useIsDraftResumable} from '../hooks/useIsDraftResumable';

/** Renders nothing while the draft's submission has no result. */
export function DraftCard({draft}: {draft: PanDraft}) {
  const {id: draftId, kind, values} = draft;
  const isResumable = useIsDraftResumable(draft);
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {photoCache} = useDevices();
  const interruptedForm = useInterruptedForms().find(
    ({route: {params = {}}}) =>
      'draftId' in params && params.draftId === draftId,
  );
  const resumeForm = useFormResumption();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isResumable) return null;

  const {first_name = '', middle_name = '', last_name = ''} = values;
  const applicantName = formatApplicantName({
    first_name,
    middle_name,
    last_name,
  });
  return (
    <Card>
      <View>
        <Text variant="strong">
          {t('pan.draft.title', {kind: t(`pan.kinds.${kind}`)})}
        </Text>
        {applicantName ? <Text variant="small">{applicantName}</Text> : null}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="flex-auto"
          title={t('common.discard')}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          className="flex-auto"
          title={t('pan.draft.resume')}
          onPress={() =>
            interruptedForm
              ? resumeForm(interruptedForm)
              : navigation.navigate('PanForm', {kind, draftId})
          }
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('pan.draft.discardTitle')}
          message={t('pan.draft.discardMessage')}
          confirm={{
            title: t('common.discard'),
            variant: 'danger',
            onPress() {
              deletePanDraft(draftId);
              if (interruptedForm)
                discardSavedForm(photoCache, interruptedForm.id);
            },
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
