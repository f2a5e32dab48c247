import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: '초롱',
  back: '뒤로',
  cancel: '취소',
  clearSearch: '검색어 지우기',
  close: '닫기',
  continue: '계속',
  dismissSheet: '창 닫기',
  done: '완료',
  edit: '수정',
  loadFailed: '불러오지 못했어요',
  loading: '불러오는 중',
  openSettings: '설정 열기',
  save: '저장',
  settings: '설정',
  showMore: '더 보기',
  stepProgress: '{{stepCount}}단계 중 {{step}}단계: {{label}}',
  tryAgain: '다시 시도',
  age_one: '만 {{count}}세',
  age_other: '만 {{count}}세',
  dateFormat: { full: 'YYYY년 M월 D일', short: 'M월 D일' },
  discard: {
    title: '입력한 내용을 지울까요?',
    message: '아직 저장되지 않았어요.',
    confirm: '지우고 나가기',
    dismiss: '계속 입력하기',
  },
  eye: { R: '오른쪽 눈', L: '왼쪽 눈' },
  offline: { title: '오프라인', detail: '인터넷 연결을 확인해 주세요' },
  outcome: { normal: '정상', recheck: '재검사', refer: '진료 권장' },
  recovery: {
    title: '문제가 생겼어요',
    message: '앱에 오류가 있었어요. 아이 정보와 검사 결과는 안전해요.',
    restart: '초롱 다시 시작',
  },
};
