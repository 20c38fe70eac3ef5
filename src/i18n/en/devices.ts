export const devices = {
  title: 'Devices',
  notPaired: 'Not paired',
  pairedWith: 'Paired: {{name}}',
  pairAnother: 'Pair another one',
  searching: 'Searching…',
  searchAgain: 'Search again',
  connecting: 'Connecting…',
  notListed: 'Not in the list?',
  emptyTitle: 'Nothing found nearby',
  emptyMessage:
    'Check that it is on, near this phone, and not connected to another phone. It must support Bluetooth 4.0 (BLE); older models do not show here.',
  scanner: {
    title: 'Fingerprint scanner',
    hint: 'Plug it into the phone, then check.',
    check: 'Check scanner',
    ready: 'Ready: {{name}}',
  },
  reader: {
    title: 'Card reader',
    noun: 'card reader',
    pair: 'Pair card reader',
    forget: 'Forget card reader',
    choose: 'Choose your card reader',
    chooseHint: 'Switch the reader on, then tap its name.',
  },
  printer: {
    title: 'Slip printer',
    noun: 'printer',
    pair: 'Pair printer',
    forget: 'Forget printer',
    choose: 'Choose your printer',
    chooseHint: 'Switch the printer on, then tap its name.',
    print: 'Print',
    printAgain: 'Print again',
    printTest: 'Print a test slip',
    testTitle: 'Test slip',
    sent: 'Sent to the printer.',
    failed: 'The slip did not print',
  },
  problems: {
    permission_denied:
      'Khidki is not allowed to use Bluetooth. Open settings and allow Nearby devices (Bluetooth on iPhone).',
    location_denied:
      'This phone needs the Location permission to find Bluetooth devices. Open settings and allow Location.',
    location_off:
      'This phone finds Bluetooth devices only while Location is on. Turn it on and search again.',
    radio_off: 'Bluetooth is off. Turn it on and try again.',
    unsupported:
      'This phone does not have Bluetooth 4.0 (BLE), which the {{device}} needs.',
    scan_failed:
      'The search did not start. Wait half a minute and search again.',
    connect_failed:
      'Could not reach the {{device}}. Switch it on and keep it near the phone.',
    wrong_device:
      'That is not a {{device}} that Khidki can use. Choose another one.',
    disconnected:
      'The {{device}} disconnected. Check its battery and keep it near the phone.',
    timeout:
      'The {{device}} stopped answering. Switch it off and on, then try again.',
  },
};
