/** Keyed by the API's error codes. A code without an entry shows `server_error`. */
export const errors = {
  network_error: 'We couldn’t reach Chorong. Check your connection.',
  timeout: 'Chorong is taking too long to answer. Check your connection.',
  server_error: 'Something went wrong on our side. Please try again.',
  service_unavailable:
    'Chorong is unavailable for a moment. Please try again shortly.',
  validation_error: 'Some details weren’t accepted. Please check them.',
  not_authenticated: 'Please sign in again.',
  permission_denied: 'This account can’t do that.',
  deletion_pending: 'This account is being deleted.',
  not_found: 'This is no longer available.',
  rate_limited: 'Too many tries. Please wait a few minutes.',
  code_invalid: 'That code isn’t right. Check the newest e-mail.',
  code_expired: 'That code has expired. Send a new one.',
  code_attempts_exceeded: 'Too many wrong codes. Send a new one.',
  account_not_found: 'Account not found',
  account_disabled: 'This account no longer has access to Chorong.',
  mail_unavailable: 'We couldn’t send the e-mail. Please try again shortly.',
  age_not_eligible: 'The test is for children aged 3 to 12.',
  test_not_in_progress: 'This test has ended. Please start a new one.',
  share_failed: 'We couldn’t open the share sheet. Please try again.',
  storage_unavailable: 'Photos are unavailable for a moment.',
  region_not_supported: 'Booking is available in Korea only',
  district_required: 'Choose your district first.',
  completed_test_required: 'Finish a vision test before booking.',
  too_many_open_appointments:
    'A child can have up to 5 open appointments. Cancel one first.',
  slot_taken: 'That time was just taken.',
  slot_overlap: 'That overlaps another slot.',
  invalid_transition: 'This appointment has already changed.',
  cancellation_deadline_passed:
    'Appointments can be cancelled until 24 hours before they start.',
} as const;
