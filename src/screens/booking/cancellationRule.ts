import moment from 'moment';

const CANCELLATION_NOTICE_HOURS = 24;
/** How far the phone's clock may run ahead of the server's. */
const CLOCK_SKEW_TOLERANCE_MINUTES = 10;

/** Whether an appointment booked now for `startsAt` could still be cancelled in the app. */
export function isSlotCancellable(startsAt: string): boolean {
  return moment()
    .add(CANCELLATION_NOTICE_HOURS, 'hours')
    .isSameOrBefore(startsAt);
}

/** False just after `deadline`, where the server's clock decides. */
export function isCancellationCertainlyLate(deadline: string): boolean {
  return moment()
    .subtract(CLOCK_SKEW_TOLERANCE_MINUTES, 'minutes')
    .isAfter(deadline);
}
