import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  network_error: '초롱에 연결하지 못했어요. 인터넷 연결을 확인해 주세요.',
  timeout: '응답이 너무 늦어요. 인터넷 연결을 확인해 주세요.',
  server_error: '일시적인 문제가 생겼어요. 다시 시도해 주세요.',
  service_unavailable: '지금은 이용할 수 없어요. 잠시 후 다시 시도해 주세요.',
  validation_error: '입력한 내용을 다시 확인해 주세요.',
  bad_request:
    '요청을 처리하지 못했어요. 앱을 업데이트한 뒤 다시 시도해 주세요.',
  request_too_large: '용량이 너무 커서 보내지 못했어요.',
  id_conflict: '저장하지 못했어요. 뒤로 돌아가 다시 시작해 주세요.',
  not_authenticated: '다시 로그인해 주세요.',
  permission_denied: '이 계정으로는 할 수 없어요.',
  deletion_pending: '삭제가 진행 중인 계정이에요.',
  not_found: '더 이상 볼 수 없는 내용이에요.',
  rate_limited: '시도가 너무 많았어요. 몇 분 뒤에 다시 해 주세요.',
  code_invalid: '인증번호가 맞지 않아요. 가장 최근 메일을 확인해 주세요.',
  code_expired: '인증번호가 만료됐어요. 새로 받아 주세요.',
  code_attempts_exceeded: '여러 번 틀렸어요. 인증번호를 새로 받아 주세요.',
  account_not_found: '계정을 찾을 수 없어요',
  account_disabled: '더 이상 초롱을 이용할 수 없는 계정이에요.',
  mail_unavailable: '메일을 보내지 못했어요. 잠시 후 다시 시도해 주세요.',
  age_not_eligible: '만 3세부터 12세까지 검사할 수 있어요.',
  test_not_in_progress: '이미 끝난 검사예요. 새로 시작해 주세요.',
  test_not_completed: '결과가 없는 검사예요.',
  trials_incomplete:
    '일부 응답이 전송되지 않았어요. 검사를 새로 시작해 주세요.',
  frame_too_large: '카메라 사진이 너무 커서 확인하지 못했어요.',
  frame_not_jpeg: '카메라 사진을 읽지 못했어요. 다시 시도해 주세요.',
  frame_corrupt: '카메라 사진을 읽지 못했어요. 다시 시도해 주세요.',
  frame_limit_reached: '이 검사에는 사진을 더 저장할 수 없어요.',
  analyzer_overloaded:
    '지금 검사하는 가족이 많아요. 잠시 후 다시 시도해 주세요.',
  analyzer_failed: '카메라 사진을 확인하지 못했어요. 다시 시도해 주세요.',
  share_failed: '공유 창을 열지 못했어요. 다시 시도해 주세요.',
  storage_unavailable: '지금은 사진을 불러올 수 없어요.',
  region_not_supported: '예약은 한국에서만 할 수 있어요',
  district_required: '먼저 지역을 골라 주세요.',
  completed_test_required: '시력 검사를 마친 뒤에 예약할 수 있어요.',
  too_many_open_appointments:
    '진행 중인 예약은 아이마다 5개까지예요. 하나를 먼저 취소해 주세요.',
  slot_taken: '방금 예약된 시간이에요.',
  slot_overlap: '다른 진료 시간과 겹쳐요.',
  invalid_transition: '이미 상태가 바뀐 예약이에요.',
  cancellation_deadline_passed: '예약 24시간 전까지만 취소할 수 있어요.',
};
