export const REPORT_INTERVALS_MS = { available: 30_000, onJob: 10_000 };
