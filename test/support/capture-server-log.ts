/** Collects what the functions log in this process. Import it before them: their logger keeps the first console methods that it sees. */
export const serverLogLines = [];

for (const level of ['debug', 'info', 'warn', 'error'])
  console[level] = line => serverLogLines.push(line);
