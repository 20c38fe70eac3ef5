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

import {clearPanDraft, type PanDraft} from '../../data/pan-draft.store';

export function DraftCard({draft: {kind, values}}: {draft: PanDraft}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {photoCache} = useDevices();
  const interruptedForm = useInterruptedForms().find(
    form => form.kind === 'pan',
  );
  const resumeForm = useFormResumption();
  const [isConfirming, setIsConfirming] = useState(false);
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
      <View className="flex-row gap-2">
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
              : navigation.navigate('PanForm', {kind, resumesDraft: true})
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
              clearPanDraft();
              discardSavedForm(photoCache, 'pan');
            },
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
