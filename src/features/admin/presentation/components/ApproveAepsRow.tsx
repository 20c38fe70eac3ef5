import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {ListRow} from '@components/ui';
import {formatIst, type UserProfile} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {ReasonPinSheet} from '@shared/users/ReasonPinSheet';
import {useLanguage} from '@store/preferences.store';

/** Gives an agent the fresh approval that AEPS needs after three idle months. */
export function ApproveAepsRow({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isConfirming, setIsConfirming] = useState(false);
  const {id, name, mobile, aeps_approved_at} = user;
  return (
    <>
      <ListRow
        icon={SERVICE_ICONS.aeps_cw}
        title={t('admin.risk.approval.title')}
        subtitle={
          aeps_approved_at
            ? t('admin.risk.approval.latest', {
                time: formatIst(aeps_approved_at, 'dateTime', language),
              })
            : t('admin.risk.approval.summary')
        }
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ReasonPinSheet
          title={t('admin.risk.approval.title')}
          message={t('admin.risk.approval.message')}
          rows={[{label: name, value: mobile}]}
          action={({pin, reason}) =>
            callFunction('approveAeps', {pin, reason, user_id: id})
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
