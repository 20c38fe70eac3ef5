import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@components/ui';
import {SECOND_MS} from '@contract';

const SLOW_LOAD_MS = 6 * SECOND_MS;

/** Explains a skeleton that has been mounted for `SLOW_LOAD_MS`. */
export function SlowLoadNotice() {
  const {t} = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;
  return (
    <Text aria-live="polite" variant="label" tone="pending" className="pb-2">
      {t('common.slowLoad')}
    </Text>
  );
}
