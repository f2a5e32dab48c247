import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  role: { guardian: '보호자', coordinator: '예약 담당자 · {{clinic}}' },
  cycle: {
    section: '검사 주기',
    label: '{{name}} 검사 주기',
    months: '{{count}}개월',
    nextTest: '다음 검사: {{date}}',
    afterRefer:
      '진료 권장 결과 뒤에는 주기와 상관없이 한 달 후에 다시 검사해요.',
  },
  calibration: {
    measuredOn: '{{date}} 측정',
    notMeasured: '아직 측정하지 않았어요',
    screenMeasured: '카드나 자로 맞췄어요',
    screenHint: '카드나 자로 확인해요',
  },
  phoneSection: '이 휴대폰',
  notifications: {
    label: '알림',
    description: '검사일과 예약을 미리 알려 드려요',
    deniedTitle: '알림을 보낼 수 없어요',
    denied: '휴대폰 설정에서 초롱 알림이 꺼져 있어요.',
  },
  accountSection: '계정',
  language: '언어',
  region: {
    label: '거주 국가',
    KR: '대한민국',
    other: '해외',
    message:
      '안과 예약은 한국에서만 할 수 있어요. 검사와 기록은 어디서나 쓸 수 있어요.',
  },
  district: {
    label: '지역',
    notSet: '선택 안 함',
    title: '지역 선택',
    search: '시·군·구 검색',
    placeholder: '예: 마포구, 경기 수원, ㅂㄷ',
    hint: '이 지역에서 가까운 순으로 안과를 보여 드려요.',
    resultCount_one: '지역 {{count}}곳을 찾았어요',
    resultCount_other: '지역 {{count}}곳을 찾았어요',
    emptyTitle: '찾는 지역이 없어요',
    emptyMessage: '동이나 도로명이 아닌 시·군·구 이름으로 찾아보세요.',
  },
  privacySection: '개인정보',
  export: {
    label: '내 데이터 내려받기',
    description: '아이 정보, 검사 기록, 예약 내역',
    preparing: '파일을 만들고 있어요…',
  },
  deletion: {
    label: '데이터 삭제 요청',
    heading: '계정과 데이터를 모두 삭제해요',
    message:
      '삭제는 보통 하루, 늦어도 30일 안에 끝나요. 끝나면 {{email}} 주소로 알려 드릴게요.',
    consequencesTitle: '삭제하면 이렇게 돼요',
    consequences: {
      data: '아이 정보와 검사 기록, 사진이 모두 삭제돼요.',
      appointments: '진행 중인 예약은 바로 취소되고 안과에도 알려요.',
      reminders: '알림이 멈추고, 이 휴대폰에 저장된 결과도 지워져요.',
      inbox: '병원의 예약 요청과 진료 시간을 바로 볼 수 없게 돼요.',
      clinic: '병원의 진료 시간과 예약은 그대로 남아요.',
      irreversible: '계정을 다시 쓰거나 요청을 되돌릴 수 없어요.',
    },
    request: '삭제 요청하기',
    confirmTitle: '정말 모두 삭제할까요?',
    confirmMessage: '되돌릴 수 없어요. 요청하면 바로 계정을 쓸 수 없게 돼요.',
    confirm: '계정 삭제',
    dismiss: '계속 사용하기',
  },
  pending: {
    title: '계정 삭제',
    heading: '데이터를 삭제하고 있어요',
    status: '상태',
    pending: '처리 대기 중',
    requestedOn: '요청일',
    deadline: '완료 기한',
  },
  licenses: {
    title: '오픈소스 라이선스',
    credits: '글꼴, 모델, 데이터',
    packages: '소프트웨어',
  },
  signOut: {
    title: '로그아웃할까요?',
    guardian:
      '알림이 멈추고 이 휴대폰에 저장된 결과가 지워져요. 검사 기록은 계정에 그대로 남아요.',
    coordinator: '다시 로그인하려면 이메일 인증번호가 필요해요.',
  },
  version: '초롱 {{version}}',
};
