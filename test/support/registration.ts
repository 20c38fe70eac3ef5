import {generateSamplePan} from '@dev/seed/sample-user';

export function buildAgentDetails(mobile) {
  return {
    name: 'Sample Owner',
    shop_name: 'Sample Own Shop',
    email: 'owner@example.com',
    pan: generateSamplePan(),
    state: 'UP',
    mobile,
  };
}

export function registerAgent(server, mobile, otp) {
  return server.callAs(undefined, 'register', {
    ...buildAgentDetails(mobile),
    password: 'a long password',
    otp,
  });
}
