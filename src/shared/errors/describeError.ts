import {RequestError, LostChangeError} from '@api/errors';
import {i18n} from '@i18n/i18n';
import {describeRefusal} from '@i18n/messages';

/** The user-facing text for any error: its cause and the next step. */
export function describeError(error: unknown): string {
  if (error instanceof LostChangeError)
    return i18n.t(`identity.${error.outcome}.${error.subject}`);
  if (!(error instanceof RequestError))
    return i18n.t('common.errors.unexpected');
  if (error.refusal) return describeRefusal(error.refusal);
  return i18n.t(
    error.kind === 'offline'
      ? 'common.errors.offline'
      : 'common.errors.unreachable',
  );
}
