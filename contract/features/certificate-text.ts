import {formatIst, type Language} from '../format';
import {STATE_NAMES} from '../input/states';
import type {KycApproval, Role, ShopDetails} from '../records/user';
import type {Certificate} from './certificate';

const ENGLISH_LABELS = {
  title: 'Certificate of verification',
  preamble: 'This is to certify that',
  retailer:
    "has completed Khidki's KYC check and is a verified retailer in the Khidki network.",
  distributor:
    "has completed Khidki's KYC check and is a verified distributor in the Khidki network.",
  number: 'Certificate number',
  approvedOn: 'Details approved on',
  issuedOn: 'Issued on',
  disclaimer:
    "Issued by Khidki. Valid while the agent's account is active and their KYC is approved. This is not a government or bank licence.",
};

const LABELS: Record<Language, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  hi: {
    title: 'सत्यापन प्रमाणपत्र',
    preamble: 'प्रमाणित किया जाता है कि',
    retailer: 'खिड़की की KYC जाँच पूरी कर चुके हैं और खिड़की नेटवर्क के सत्यापित रिटेलर हैं।',
    distributor:
      'खिड़की की KYC जाँच पूरी कर चुके हैं और खिड़की नेटवर्क के सत्यापित डिस्ट्रीब्यूटर हैं।',
    number: 'प्रमाणपत्र संख्या',
    approvedOn: 'मंज़ूरी की तारीख',
    issuedOn: 'जारी होने की तारीख',
    disclaimer:
      'खिड़की द्वारा जारी। एजेंट का खाता चालू और KYC मंज़ूर रहने तक मान्य। यह सरकार या बैंक का लाइसेंस नहीं है।',
  },
};

export function describeShop(
  {shop_name, state}: ShopDetails,
  language: Language,
): string {
  return `${shop_name}, ${STATE_NAMES[state][language]}`;
}

/** The one description from which the screen and the PDF are rendered. */
export function describeCertificate(
  certificate: Certificate,
  approval: KycApproval,
  role: Role,
  language: Language,
) {
  const labels = LABELS[language];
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
