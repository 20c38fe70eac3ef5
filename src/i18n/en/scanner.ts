export const scanner = {
  problemTitle: 'Nothing was scanned',
  code: '(Scanner code {{code}})',
  problems: {
    needs_android:
      'Fingerprint scanners work with Android phones only. Use Khidki on Android for Aadhaar banking.',
    service_missing:
      "The scanner's app is missing. Install your scanner maker's RD Service app from the Play Store.",
    not_connected:
      'The scanner is not connected. Plug it in, turn on OTG in settings, and tap OK when the phone asks about USB.',
    not_registered:
      'The scanner is not registered. Open its RD Service app and register or renew it.',
    not_ready:
      'The scanner is not ready. Unplug it, plug it in again, and tap OK to allow USB access.',
    in_use: 'Another app is using the scanner. Close that app.',
    no_finger:
      'No finger was placed in time. Place it when the light comes on.',
    no_eye: 'No eye was seen in time. Hold the scanner close to the open eye.',
    capture_failed: 'The scan failed. Wipe the glass and scan again.',
    needs_reset:
      'Unplug the scanner, plug it in again and open its RD Service app once.',
    unsupported:
      'This scanner or its app cannot take this scan. Update its RD Service app.',
    poor_quality:
      'The print is too faint. Wipe the finger, or try another one.',
    device_error:
      "The scanner reported an error. Set the phone's date and time to automatic, then plug it in again.",
    cancelled: 'The scan was cancelled.',
  },
};
