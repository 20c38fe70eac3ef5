import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@components/ui';
import {formatIst, type TicketMessage} from '@contract';
import {useProfile} from '@providers/profile.context';
import {StoredPhoto} from '@shared/photos/StoredPhoto';
import {useLanguage} from '@store/preferences.store';
import {joinClasses} from '@utils/joinClasses';

interface MessageBubbleProps {
  message: TicketMessage;
  /** The agent who opened the ticket. */
  ownerId: string;
}

export function MessageBubble({message, ownerId}: MessageBubbleProps) {
  const {t} = useTranslation();
  const time = formatIst(message.at, 'shortDateTime', useLanguage());
  const isOwn = useProfile().id === message.author_id;
  const otherAuthor = message.author_id === ownerId ? 'agent' : 'support';
  return (
    <View
      testID="ticket-message"
      className={joinClasses(
        'max-w-[88%] gap-1 rounded-2xl border px-3 py-2',
        message.image_url && 'w-full',
        isOwn
          ? 'self-end rounded-br-sm border-primary-light bg-primary-tint'
          : 'self-start rounded-bl-sm border-border bg-surface',
      )}>
      <Text variant="caption" tone="neutral">
        {`${t(`support.authors.${isOwn ? 'self' : otherAuthor}`)} · ${time}`}
      </Text>
      {message.image_url ? (
        <StoredPhoto photoId={message.image_url} label={t('support.photo')} />
      ) : null}
      {message.body ? <Text selectable>{message.body}</Text> : null}
    </View>
  );
}
