import type { result as english } from '../en/result';
import type { Translation } from '../translation';

export const result: Translation<typeof english> = {
  title: '검사 결과',
  withGlasses: '안경 착용',
  withoutGlasses: '맨눈',
  headline: {
    normal: '{{name}}의 시력은 정상 범위예요',
    drop: '{{name}}의 시력이 지난번보다 낮아요',
    symptoms: '{{name}}의 증상은 진료가 필요해요',
    recheck: '{{name}}의 시력을 곧 다시 검사해 주세요',
    refer: '{{name}}의 눈은 안과 진료가 필요해요',
  },
  reason: {
    none: '두 눈 모두 만 {{age}}세 기준 정상 범위예요.',
    rightEyeLow: '오른쪽 눈 시력이 만 {{age}}세 기준보다 낮아요.',
    leftEyeLow: '왼쪽 눈 시력이 만 {{age}}세 기준보다 낮아요.',
    bothEyesLow: '두 눈 모두 시력이 만 {{age}}세 기준보다 낮아요.',
    gap: '두 눈의 시력 차이가 커요.',
    rightEyeBorderline: '오른쪽 눈 시력이 만 {{age}}세 기준에 조금 못 미쳐요.',
    leftEyeBorderline: '왼쪽 눈 시력이 만 {{age}}세 기준에 조금 못 미쳐요.',
    bothEyesBorderline: '두 눈 모두 시력이 만 {{age}}세 기준에 조금 못 미쳐요.',
  },
  adviceTitle: '이렇게 해 주세요',
  advice: {
    normal:
      '다음 검사일에 다시 확인해 주세요. 눈을 찡그리거나, 눈이 돌아가거나, 고개를 기울여 보거나, 눈동자가 하얗게 보이면 안과 진료를 받으세요.',
    drop: '며칠 안에 다시 검사해 보세요. 그때도 예전보다 낮으면 안과 진료를 받으세요.',
    symptoms: '알려 주신 증상의 원인은 이 검사로 알 수 없어서 진료가 필요해요.',
    recheck:
      '며칠 안에 아이 컨디션이 좋을 때 다시 검사해 보세요. 그때도 나아지지 않으면 안과 진료를 받으세요.',
    refer: '안과에서 원인을 확인해 보세요. 치료는 일찍 시작할수록 좋아요.',
    referForGap:
      '약시의 초기 신호일 수 있어 안과에서 확인하는 게 좋아요. 집중이 흐트러져도 차이가 날 수 있으니, 쉬었다가 다시 검사해 볼 수 있어요. 이번 결과는 기록에 남아요.',
  },
  symptoms: {
    title: '알려 주신 증상은 안과에서 확인하세요',
    urgentTitle: '오늘이나 내일 안과 진료를 받으세요',
    advice: '검사 결과와 상관없이 진료가 필요한 증상이에요.',
    urgentAdvice:
      '눈동자가 하얗게 보이는 것은 심각한 눈 질환의 신호일 수 있어요. 예약을 기다리지 말고 지금 안과에 전화하세요.',
    findClinic: '안과 찾기',
  },
  warning: {
    R: '오른쪽 시력이 {{count}}단계 떨어졌어요',
    L: '왼쪽 시력이 {{count}}단계 떨어졌어요',
    dropDetail: '{{date}} 검사 {{previous}}, 이번 검사 {{current}}',
    gap: '두 눈의 시력이 {{count}}단계 차이 나요',
    gapDetail: '오른쪽\u00A0{{right}}, 왼쪽\u00A0{{left}}',
  },
  acuityLabel: '{{eye}}: {{acuity}}',
  belowLowestAcuity: '0.1 미만',
  expectedRange:
    '만 {{age}}세는 두 눈 모두 {{acuity}} 이상이고 차이가 1단계 이하일 때 정상이에요.',
  nextTest: '다음 검사',
  nextRoutineTest: '다음 정기 검사',
  distance: '측정 거리',
  disclaimer:
    '이 결과는 선별 검사이며 진단이 아니에요. 갑자기 잘 안 보이거나 눈이 아프면 그날 바로 진료를 받으세요.',
  newerResult: '더 최근 결과가 있어요. {{date}}에 검사했어요.',
  openNewerResult: '최근 결과 보기',
  localDoctor: {
    title: '가까운 안과를 찾아가세요',
    message:
      '예약은 한국에서만 할 수 있어요. 결과지를 가지고 현지 안과, 가능하면 소아안과에서 진료를 받으세요.',
  },
  findSpecialist: '전문의 찾기',
  testAgain: '다시 검사하기',
  unfinished: {
    title: '결과가 없는 검사예요',
    message: '두 눈을 모두 검사하기 전에 끝났어요.',
  },
  report: {
    share: '결과지 공유',
    title: '진료용 결과지',
    message:
      '이번 결과와 단계별 응답, 지난 검사를 담은 PDF 한 장이에요. 아이 이름과 생년월일이 들어가요.',
    language: '결과지 언어',
    confirm: 'PDF 공유',
    offline: '결과지는 인터넷에 연결돼야 만들 수 있어요.',
  },
  simulation: {
    title: '아이 눈에는 어떻게 보일까요',
    result: '검사 결과',
    clear: '또렷한 시력',
    comparison: '시력이 {{acuity}}이라면',
    noticeTitle: '대략적인 예시일 뿐이에요',
    notice:
      '실제로는 그림보다 더 안 보일 수 있고, 아이는 흐릿함을 스스로 잘 알아채지 못해요. 그림이 아니라 검사 결과의 안내를 따라 주세요.',
    pictureLabel: '시력 {{acuity}} 정도로 흐리게 표현한 교실 그림',
  },
};
