const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_UPLOAD_BODY_BYTES = 20 * MEGABYTE;
export const MAX_DEFAULT_BODY_BYTES = 16 * KILOBYTE;

export const MAX_PAGE_CHART_COUNT = 100;
export const MAX_PAGE_BYTES = 2 * MEGABYTE;

export const MAX_ACCOUNT_CHART_COUNT = 10_000;
export const MAX_ACCOUNT_BYTES = 500 * MEGABYTE;

export const MAX_AUTH_REQUESTS_PER_MINUTE = 120;
/** A first upload sends one request per chart. */
export const MAX_ACCOUNT_REQUESTS_PER_MINUTE = 3000;
