const IST_OFFSET_MS = 330 * 60_000;

export function formatDay(time) {
  return new Date(time + IST_OFFSET_MS).toISOString().slice(0, 10);
}

export function formatMonth(time) {
  return formatDay(time).slice(0, 7);
}
