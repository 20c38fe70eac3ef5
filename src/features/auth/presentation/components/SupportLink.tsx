import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {Banner, Button, type ButtonProps} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

/** Shows the company's phone number and chat link to someone who cannot sign in. */
export function SupportLink() {
  const {t} = useTranslation();
  const {openUrl} = useDevices();
  const [isExpanded, setIsExpanded] = useState(false);
  const contact = useCallQuery('getSupportContact', isExpanded ? {} : null);
  const opener = useMutation({mutationFn: (url: string) => openUrl(url)});

  if (contact.error)
    return <ErrorBanner error={contact.error} onRetry={contact.refetch} />;
  if (!contact.data)
    return (
      <Button
        variant="link"
        title={t('identity.support.link')}
        loading={isExpanded}
        onPress={() => setIsExpanded(true)}
      />
    );

  const {company_name, support_phone, messaging_url} = contact.data;
  const actions: ButtonProps[] = [];
  if (support_phone)
    actions.push({
      title: t('identity.support.call', {phone: support_phone}),
      onPress: () => opener.mutate(`tel:${support_phone}`),
    });
  if (messaging_url)
    actions.push({
      title: t('identity.support.chat'),
      onPress: () => opener.mutate(messaging_url),
    });
  return (
    <>
      <Banner
        tone="primary"
        title={company_name}
        message={t(
          actions.length > 0
            ? 'identity.support.warning'
            : 'identity.support.unpublished',
        )}
        actions={actions}
      />
      <ErrorBanner error={opener.error} />
    </>
  );
}
