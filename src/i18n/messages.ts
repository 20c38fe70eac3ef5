import {
  formatIst,
  formatRupees,
  type Language,
  type RefusalDetails,
} from '@contract';

import {i18n} from './i18n';

/** The `type` of a form error whose `message` is already translated. */
export const TRANSLATED_ERROR_TYPE = 'translated';

/** Translates a schema's error code. */
export function describeInvalidInput(
  code: string | undefined,
  values: Record<string, unknown> = {},
): string {
  return i18n.t(`invalid.${code}`, {
    replace: values,
    defaultValue: i18n.t('invalid.format'),
  });
}

export function describeFieldError(
  error: {type: string; message?: string} | undefined,
  values?: Record<string, string>,
): string | undefined {
  if (!error) return undefined;
  return error.type === TRANSLATED_ERROR_TYPE
    ? error.message
    : describeInvalidInput(error.message, values);
}

function formatRefusalValue(key: string, value: unknown): unknown {
  if (typeof value !== 'number') return value;
  if (key.endsWith('_paise')) return formatRupees(value);
  if (/_(until|at)$/.test(key))
    return formatIst(value, 'time', i18n.language as Language);
  return value;
}

export function describeRefusal(details: RefusalDetails): string {
  const values = Object.fromEntries(
    Object.entries(details).map(([key, value]) => [
      key,
      formatRefusalValue(key, value),
    ]),
  );
  if (details.reason === 'invalid_input' && details.code)
    return describeInvalidInput(details.code, values);
  return i18n.t(`refusals.${details.reason}`, {
    replace: values,
    defaultValue: i18n.t('common.errors.unexpected'),
  });
}
