import {DEV_PORTS, type Ports} from '@dev/environment';

const PORT_NAMES = Object.keys(DEV_PORTS);
const firstPort = Number(process.env.KHIDKI_TEST_PORT ?? 15_100);

/** Consecutive ports from `KHIDKI_TEST_PORT`, so tests can run beside `npm run dev` and each other. */
export function getTestPorts(setIndex: number) {
  const setStart = firstPort + setIndex * PORT_NAMES.length;
  return Object.fromEntries(
    PORT_NAMES.map((name, index) => [name, setStart + index]),
  ) as Ports;
}

export const TEST_PORTS = getTestPorts(0);
