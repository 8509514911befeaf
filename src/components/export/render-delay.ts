/** Lets an activity indicator draw before an export blocks the JavaScript thread. */
export const RENDER_DELAY_MS = 50;
