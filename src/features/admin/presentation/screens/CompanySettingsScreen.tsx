import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Banner, Button} from '@components/ui';
import {
  addPreviousValues,
  type CompanySettings,
  flattenSettings,
} from '@contract';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';

import {
  pickChangedSettings,
  settingsFormSchema,
  toSettingsFormValues,
} from '../../domain/settings-form';
import {SettingsFields} from '../components/SettingsFields';
import {describeDetails} from '../describe-audit';

function SettingsEditor({settings}: {settings: CompanySettings}) {
  const {t} = useTranslation();
  const form = useSchemaForm(
    settingsFormSchema,
    toSettingsFormValues(settings),
  );
  const [changes, setChanges] = useState<Partial<CompanySettings> | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const {reset, formState} = form;
  const hasEdits = Object.keys(formState.dirtyFields).length > 0;

  // Unedited fields follow the live settings, which may start as an old saved copy.
  useEffect(() => {
    reset(toSettingsFormValues(settings), {keepDirtyValues: true});
  }, [reset, settings]);

  const showSaved = (savedChanges: Partial<CompanySettings>) => {
    reset(toSettingsFormValues({...settings, ...savedChanges}));
    setIsSaved(true);
  };
  const reviewChanges = (edited: CompanySettings) => {
    const changed = pickChangedSettings(settings, edited);
    if (Object.keys(changed).length > 0) setChanges(changed);
    else showSaved(changed);
  };

  return (
    <AppScreen
      requiresNetwork
      title={t('admin.settings.title')}
      footer={
        isSaved && !hasEdits ? (
          <Banner tone="success" message={t('admin.settings.saved')} />
        ) : (
          <Button
            title={t('common.continue')}
            disabled={!hasEdits}
            onPress={form.handleSubmit(reviewChanges)}
          />
        )
      }>
      <SettingsFields form={form} />
      <DiscardGuard hasUnsavedText={hasEdits} />
      {changes && (
        <PinActionSheet
          title={t('admin.settings.save')}
          rows={describeDetails(
            addPreviousValues(
              flattenSettings(changes),
              flattenSettings(settings),
            ),
          )}
          action={pin => callFunction('updateSettings', {pin, changes})}
          onSuccess={() => showSaved(changes)}
          onClose={() => setChanges(null)}
        />
      )}
    </AppScreen>
  );
}

export function CompanySettingsScreen() {
  const {t} = useTranslation();
  const settings = useBusinessSettings();
  if (settings.data) return <SettingsEditor settings={settings.data} />;
  return (
    <AppScreen title={t('admin.settings.title')}>
      <QueryView query={settings}>{() => null}</QueryView>
    </AppScreen>
  );
}
