import type {certificate as english} from '../en/certificate';

export const certificate: typeof english = {
  title: 'प्रमाणपत्र',
  printHint: 'PDF को A4 कागज़ पर छापें और दुकान में लगाएँ।',
  lockedTitle: 'KYC मंज़ूर होने पर मिलेगा',
  pendingMessage: 'आपकी KYC की जाँच चल रही है। मंज़ूरी मिलते ही प्रमाणपत्र यहाँ दिखेगा।',
  rejectedMessage: 'आपकी KYC मंज़ूर नहीं हुई। जानकारी सुधारकर दोबारा भेजें।',
  resubmit: 'जानकारी सुधारें',
};
