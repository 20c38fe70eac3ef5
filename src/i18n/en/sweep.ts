export const sweep = {
  title: 'Evening sweep',
  on: 'On',
  off: 'Off',
  introduction:
    'Every evening, keep a fixed amount in your wallet and move the rest to your bank by itself.',
  rule: 'At {{time}}, keep {{amount}} and move the rest',
  time: 'Every day at',
  keep: 'Keep in wallet',
  keepHint: 'What you need to start tomorrow. 0 moves everything.',
  save: 'Save evening sweep',
  turnOff: 'Turn off',
  sentBy: 'Sent by',
  skipped: 'Evening sweep moved nothing',
  skipReasons: {
    nothing_to_move: 'Your wallet had less than ₹100 above the amount to keep.',
    missed: 'It could not run in time. You can move the money yourself.',
  },
};
