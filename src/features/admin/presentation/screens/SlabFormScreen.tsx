import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Banner, Button, IconButton} from '@components/ui';
import {
  type CommissionSlab,
  findOverlappingSlab,
  type FullSlab,
  getSlabId,
  type Service,
} from '@contract';
import {describeRefusal} from '@i18n/messages';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';
import {useSlabs} from '@shared/slabs/useSlabs';

import {getSlabFormDefaults, slabFormSchema} from '../../domain/slab-form';
import {SaveSlabSheet} from '../components/SaveSlabSheet';
import {SlabExamples} from '../components/SlabExamples';
import {OperatorSelect, SlabFields} from '../components/SlabFields';
import {describeSlabRows} from '../describe-slab-rates';

const OPERATOR_SERVICES: Service[] = ['recharge', 'dth'];

export function SlabFormScreen({
  navigation,
  route,
}: RouteProps<'AdminSlabForm'>) {
  const {t} = useTranslation();
  const {service, slab: original} = route.params;
  const [draft, setDraft] = useState<FullSlab | null>(null);
  const [overlapping, setOverlapping] = useState<CommissionSlab>();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useSchemaForm(
    slabFormSchema,
    getSlabFormDefaults(service, original),
  );
  const typedSlab = slabFormSchema.safeParse(form.watch()).data;
  const originalId = original && getSlabId(original);
  const otherSlabs = (useSlabs().data ?? []).filter(
    slab => slab.service === service && getSlabId(slab) !== originalId,
  );

  // The server checks for overlaps too; this reports one before the PIN is typed.
  const reviewSlab = (slab: FullSlab) => {
    const conflict = findOverlappingSlab(otherSlabs, slab);
    setOverlapping(conflict);
    if (!conflict) setDraft(slab);
  };
  const returnToSlabs = () => navigation.popTo('AdminSlabs');

  return (
    <AppScreen
      requiresNetwork
      title={[t(`services.${service}`), original?.operator_name]
        .filter(Boolean)
        .join(' · ')}
      headerAction={
        original && (
          <IconButton
            icon={Trash2}
            label={t('admin.slabs.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <>
          {overlapping && (
            <Banner
              tone="danger"
              message={describeRefusal({
                ...overlapping,
                reason: 'slab_overlap',
              })}
            />
          )}
          <Button
            title={t('common.continue')}
            onPress={form.handleSubmit(reviewSlab)}
          />
        </>
      }>
      {!original && OPERATOR_SERVICES.includes(service) && (
        <OperatorSelect form={form} />
      )}
      <SlabFields form={form} />
      {typedSlab && <SlabExamples slab={typedSlab} />}
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
      {draft && (
        <SaveSlabSheet
          slab={draft}
          replacesMinPaise={original?.min_paise}
          onSuccess={returnToSlabs}
          onClose={() => setDraft(null)}
        />
      )}
      {isDeleting && original && (
        <PinActionSheet
          title={t('admin.slabs.delete')}
          rows={describeSlabRows(original)}
          confirmVariant="danger"
          action={pin =>
            callFunction('deleteSlab', {
              pin,
              service,
              operator_id: original.operator_id,
              min_paise: original.min_paise,
            })
          }
          onSuccess={returnToSlabs}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </AppScreen>
  );
}
