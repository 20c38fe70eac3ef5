import {type certificateCalls, describeCertificate} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {renderCertificatePdf} from '@server/documents/certificate-pdf';

import {getOrIssueCertificate} from './issue-certificate';

export const certificateHandlers: Handlers<typeof certificateCalls> = {
  getCertificate: getOrIssueCertificate,

  async getCertificatePdf(context, {language}) {
    const certificate = await getOrIssueCertificate(context);
    return renderCertificatePdf(
      describeCertificate(certificate, context.caller, language),
      context.fontDirectory,
    );
  },
};
