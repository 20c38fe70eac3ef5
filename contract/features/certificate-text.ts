import {formatIst} from '../format';
import {getLabels, type Language} from '../locales';
import type {KycApproval, Role, ShopDetails} from '../records/user';
import type {Certificate} from './certificate';

export function describeShop(
  {shop_name, state}: ShopDetails,
  language: Language,
): string {
  return `${shop_name}, ${getLabels(language).states[state]}`;
}

/** The one description from which the screen and the PDF are rendered. */
export function describeCertificate(
  certificate: Certificate,
  approval: KycApproval,
  role: Role,
  language: Language,
) {
  const labels = getLabels(language).certificate;
  return {
    title: labels.title,
    preamble: labels.preamble,
    agentName: approval.name,
    shop: describeShop(approval, language),
    statement: role === 'distributor' ? labels.distributor : labels.retailer,
    number: {label: labels.number, value: certificate.number},
    approvedOn: {
      label: labels.approvedOn,
      value: formatIst(approval.approved_at, 'date', language),
    },
    issuedOn: {
      label: labels.issuedOn,
      value: formatIst(certificate.issued_at, 'date', language),
    },
    disclaimer: labels.disclaimer,
  };
}

export type CertificateDescription = ReturnType<typeof describeCertificate>;
