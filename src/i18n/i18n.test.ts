import {LANGUAGES} from '@contract';

import {getTranslator, initializeTranslations} from './i18n';

beforeAll(initializeTranslations);

test.each(LANGUAGES)(
  '%s formats a number with ASCII digits and lakhs',
  language => {
    const t = getTranslator(language);
    expect(t('reports.statement.hints.CSV', {maxRows: 100_000})).toContain(
      '1,00,000',
    );
  },
);
