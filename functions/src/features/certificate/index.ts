import {type certificateCalls, describeCertificate} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {renderCertificatePdf} from '@server/documents/certificate-pdf';

import {getOrIssueCertificate} from './issue-certificate';

export const certificateHandlers: Handlers<typeof certificateCalls> = {
  getCertificate: getOrIssueCertificate,

  async getCertificatePdf(context, {language}) {
    const {kyc_approval, role} = context.caller;
    if (!kyc_approval) throw new Refusal('kyc_required');
    const certificate = await getOrIssueCertificate(context);
    return renderCertificatePdf(
      describeCertificate(certificate, kyc_approval, role, language),
      context.fontDirectory,
    );
  },
};
