import type {adminImports as english} from '../en/admin-imports';

export const adminImports: typeof english = {
  row: 'लाइन {{row}}',
  report: {
    title: 'पार्टनर की रिपोर्ट',
    summary: 'उनके लेन-देन अपने से मिलाएँ',
    heading: 'पार्टनर की रिपोर्ट मिलाएँ',
    message:
      'पार्टनर के पोर्टल से लेन-देन की रिपोर्ट Excel या CSV में चुनें। जिस लाइन में अंतर है, उसके बारे में पार्टनर से फिर पूछा जाता है। फ़ाइल से ख़ुद कुछ नहीं बदलता और वह रखी नहीं जाती।',
    differenceCount: 'बचे हुए अंतर',
    rowCount: 'लाइनें',
    services: 'सेवाएँ',
    resolved: 'फिर पूछने से सुलझे',
    differing: 'अब भी अलग',
    onlyTheirs: 'सिर्फ़ उनके पास',
    onlyOurs: 'सिर्फ़ हमारे पास',
    difference: 'हमारे पास: {{ours}}\nउनके पास (लाइन {{row}}): {{theirs}}',
    noneOurs: 'कोई भी लाइन हमारा लेन-देन नहीं है। देख लें कि यह सही रिपोर्ट है।',
    unqueried: 'कुछ लाइनों के बारे में पार्टनर से पूछने का समय नहीं मिला: {{total}}।',
  },
  agents: {
    title: 'एजेंट लाएँ',
    summary: 'स्प्रेडशीट से एजेंट और उनके बैलेंस जोड़ें',
    heading: 'स्प्रेडशीट से एजेंट जोड़ें',
    message:
      'पहले हर लाइन जाँची जाती है। जब तक आप PIN से कुल रकम पक्की नहीं करते, कुछ सेव नहीं होता।',
    templateHint:
      'हर लाइन में एक एजेंट। Role में retailer या distributor लिखें। सीधे कंपनी के एजेंट के लिए Distributor mobile ख़ाली छोड़ें। इन एजेंटों का KYC मंज़ूर माना जाता है।',
    template: 'टेम्पलेट लें',
    total: 'शुरुआती बैलेंस',
    problems: 'ठीक करें',
    ready: 'तैयार',
    imported: 'जुड़ चुके',
    roles: {retailer: 'रिटेलर', distributor: 'डिस्ट्रीब्यूटर'},
    fixProblems: 'स्प्रेडशीट में ये लाइनें ठीक करके उसे फिर से चुनें।',
    nextStep:
      'जुड़े एजेंटों से कहें कि 30 दिन के अंदर “पहली बार साइन इन” दबाएँ। उन्हें अपना मोबाइल और PAN चाहिए होगा।',
    start: 'एजेंट जोड़ें ({{total}})',
    totalTitle: 'कुल रकम पक्की करें',
    totalLabel: 'शुरुआती बैलेंस का कुल (₹)',
    totalHint: 'इस फ़ाइल के सभी एजेंटों का कुल अपने पुराने सिस्टम से लें।',
    credit: 'वॉलेट में जाएगा',
    confirm: 'अभी जोड़ें',
    progress: 'जुड़े: {{total}} में से {{done}}',
  },
  invalid: {
    import_role: 'retailer या distributor लिखें।',
    import_encoding: 'कुछ अक्षर बिगड़ गए हैं। फ़ाइल को Excel या CSV UTF-8 में सेव करें।',
    import_total_differs: 'यह फ़ाइल के कुल से अलग है। छूटी या ग़लत लिखी लाइन खोजें।',
  },
  refusals: {
    agents_header_missing:
      'टेम्पलेट इस्तेमाल करें। फ़ाइल में ये सभी कॉलम होने चाहिए: {{columns}}।',
    agent_repeated: 'यह लाइन {{row}} में भी है।',
    agent_mobile_registered: 'इस मोबाइल पर पहले से खाता है।',
    agent_distributor_unknown:
      'इस मोबाइल का कोई डिस्ट्रीब्यूटर न ऐप में है, न इस फ़ाइल की किसी सही लाइन में।',
    agent_distributor_nested: 'एक डिस्ट्रीब्यूटर दूसरे डिस्ट्रीब्यूटर के नीचे नहीं हो सकता।',
    agent_balance_changed:
      'यह एजेंट {{imported_paise}} के साथ जुड़ चुका है। बदलने के लिए उनका वॉलेट ठीक करें।',
    agent_import_busy:
      'कुछ एजेंटों पर पिछली कोशिश अभी चल रही है। दो मिनट रुककर फिर से जोड़ें।',
    report_header_missing:
      'यह लेन-देन की रिपोर्ट नहीं लगती। इसमें तारीख़, रकम और हमारे या पार्टनर के रेफ़रेंस के कॉलम होने चाहिए।',
  },
};
