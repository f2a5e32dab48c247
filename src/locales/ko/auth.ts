import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  headline: '우리 아이 시력,\n집에서 확인해요',
  tagline: '휴대폰과 3미터 공간, 몇 분이면 충분해요.',
  signIn: '로그인',
  createAccount: '회원가입',
  signOut: '로그아웃',
  email: {
    label: '이메일',
    placeholder: 'name@example.com',
    hint: '비밀번호 없이 메일로 받은 인증번호만 있으면 돼요.',
    invalid: 'name@example.com 형식으로 입력해 주세요.',
  },
  sendCode: '인증번호 받기',
  consent: {
    personalData:
      '법정대리인으로서 본인과 아이의 개인정보 수집·이용에 동의해요',
    healthData: '눈 확인 사진을 포함한 아이의 건강정보 수집·이용에 동의해요',
    required: '가입하려면 두 항목 모두 동의가 필요해요.',
    readNotice: '개인정보 처리 안내 보기',
  },
  code: {
    title: '메일을 확인해 주세요',
    sentTo: '6자리 인증번호를 보냈어요',
    editEmail: '이메일 수정',
    label: '6자리 인증번호',
    hint: '인증번호는 10분 동안 쓸 수 있어요.',
    sendAgain: '다시 받기',
    sendAgainIn: '{{time}} 후 다시 받기',
    sentAgain: '새 인증번호를 보냈어요. 이전 번호는 쓸 수 없어요.',
    offerAccount:
      '이 이메일로 가입한 계정이 없어요. 같은 인증번호로 바로 가입할 수 있어요.',
  },
  privacy: {
    title: '개인정보 처리 안내',
    summary:
      '초롱은 아이의 시력 검사와 직접 고르신 안과 예약에만 가족의 정보를 써요. 판매하거나 광고에 쓰지 않아요.',
    personalData: {
      title: '개인정보',
      body: '보호자의 이메일, 국가, 시·군·구, 언어, 시간대와 아이의 이름, 생년월일, 성별(선택), 안경 착용 여부를 보관해요. 로그인, 나이에 맞는 결과 판정, 다음 검사 알림에 써요.',
    },
    healthData: {
      title: '건강정보',
      body: '시력 변화를 지켜볼 수 있도록 검사마다 응답, 측정 거리, 결과와 선택하신 증상을 보관해요.',
    },
    photos: {
      title: '카메라와 사진',
      body: '검사 중에는 거리와 가린 눈을 확인하려고 2초마다 사진을 서버로 보내고, 확인한 뒤 바로 버려요. 한쪽 눈 검사를 시작하거나 이어서 할 때마다 얼굴 사진 한 장을 보관하고 30일 뒤에 삭제해요. 영상과 소리는 기록하지 않아요.',
    },
    sharing: {
      title: '정보를 받는 곳',
      body: '예약한 안과는 진료일로부터 30일까지 아이의 이름, 생년월일, 성별, 안경 착용 여부, 첨부한 결과, 메모와 보호자 연락처를 볼 수 있어요. 사진은 공유를 선택한 경우에만 보여요. 앱에 오류가 나면 이름과 사진이 없는 기술 보고서가 Google Firebase Crashlytics로 전송되며, 국외에서 처리될 수 있어요.',
    },
    rights: {
      title: '보호자의 권리',
      body: '정보는 삭제하실 때까지 보관해요. 아이 정보는 언제든 고치거나 지울 수 있고, 설정에서 내 데이터를 저장하거나 계정을 삭제할 수 있어요. 삭제는 보통 하루, 길어도 30일 안에 끝나요. 동의를 거부할 수 있지만, 그러면 검사를 이용할 수 없어요.',
    },
  },
};
