import {DEV_PORTS, type Ports} from '@dev/environment';

const firstPort = Number(process.env.KHIDKI_TEST_PORT ?? 15_100);

/** Consecutive ports from `KHIDKI_TEST_PORT`, so tests can run beside `npm run dev`. */
export const TEST_PORTS = Object.fromEntries(
  Object.keys(DEV_PORTS).map((name, index) => [name, firstPort + index]),
) as Ports;
