/** How the mocked servers respond: `connected`, `stalled` (never), `database_stalled` or `unreachable`. */
export const mockConnection = {state: 'connected'};
