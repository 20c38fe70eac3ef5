import {Button} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen, type AppScreenOptions} from '@shared/layout/AppScreen';

import type {useFormSubmit} from './useSchemaForm';

interface SubmitFooterProps {
  submission: ReturnType<typeof useFormSubmit>;
  submitTitle: string;
}

/** A form's error, over its submit button. */
export function SubmitFooter({submission, submitTitle}: SubmitFooterProps) {
  return (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        title={submitTitle}
        loading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </>
  );
}

/** A screen whose footer submits one form. */
export function FormScreen({
  submission,
  submitTitle,
  ...props
}: SubmitFooterProps & AppScreenOptions) {
  return (
    <AppScreen
      footer={
        <SubmitFooter submission={submission} submitTitle={submitTitle} />
      }
      {...props}
    />
  );
}
