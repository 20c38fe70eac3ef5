import type {documents as english} from '../en/documents';

export const documents: typeof english = {
  saveFile: '{{fileFormat}} डाउनलोड',
  shareFile: '{{fileFormat}} भेजें',
  savePicture: 'फ़ोटो डाउनलोड',
  sharePicture: 'फ़ोटो भेजें',
  savedToDownloads: 'डाउनलोड फ़ोल्डर में सेव हुई: {{name}}',
  savedToFiles: 'फ़ाइल्स ऐप में सेव हुई: {{name}}',
  saveFailed:
    'फ़ाइल सेव नहीं हुई। सेटिंग में स्टोरेज की अनुमति दें और कुछ जगह खाली करें, या फ़ाइल भेज दें।',
};
