import type { calibration as english } from '../en/calibration';
import type { Translation } from '../translation';

export const calibration: Translation<typeof english> = {
  screen: {
    title: '화면 크기 맞추기',
    reference: { card: '카드', ruler: '자' },
    instruction: {
      card: '신용카드를 그림의 오른쪽 절반에 가로로 대고, 위아래 끝이 맞도록 크기를 조절해 주세요.',
      ruler:
        '자를 눈금 옆에 대고, 0과 5가 자의 0 cm, 5 cm와 맞도록 조절해 주세요.',
    },
    outline: { card: '높이 54 mm 카드 그림', ruler: '길이 5 cm 눈금' },
    muchSmaller: '많이 작게',
    smaller: '작게',
    larger: '크게',
    muchLarger: '많이 크게',
    save: '딱 맞아요',
    reset: '휴대폰 기본값 사용하기',
    mismatch: {
      title: '끝이 정확히 맞나요?',
      message:
        '휴대폰이 알려 준 크기와 달라요. 크기가 틀리면 모든 결과가 틀려져요.',
      confirm: '네, 저장할게요',
      dismiss: '다시 확인하기',
    },
  },
  distance: {
    title: '3 m 맞추기',
    heading: '한 번 재면 1년 동안 써요',
    message:
      '아이마다 얼굴이 조금씩 달라요. 한 번 재 두면 이 휴대폰이 {{name}}에게 맞는 3 m 기준으로 거리를 확인해요.',
    steps: {
      phone: '휴대폰을 아이 눈높이에 똑바로 세워요',
      tape: '줄자로 화면에서 정확히 3 m를 재고 바닥에 표시해요',
      child: '아이가 두 눈을 뜨고 표시한 곳에 서요',
    },
    lastMeasured: '마지막 측정: {{date}}',
    start: '측정 시작',
    measuring: {
      title: '그 자리에 서 있어요',
      hint: '휴대폰을 보고 가만히 있어요',
    },
    unclear: { title: '앞을 똑바로 봐요', hint: '두 눈을 모두 떠요' },
    progress: '{{total}}번 중 {{number}}번 측정',
    again: '다시 측정하기',
    analyzerFailure: '서버가 응답하지 않아요. 아무것도 저장하지 않았어요.',
    plausible: {
      title: '거리를 저장했어요',
      message: '{{name}}의 3 m 거리 기준을 12개월 동안 사용해요.',
    },
    tooClose: {
      title: '3 m보다 가까워 보여요',
      message:
        '저장하지 않았어요. 화면에서 아이 눈까지 3 m인지, 다른 사람이 보이지 않는지 확인해 주세요.',
    },
    tooFar: {
      title: '3 m보다 멀어 보여요',
      message:
        '저장하지 않았어요. 화면에서 아이 눈까지의 거리와 아이가 휴대폰을 보고 있는지 확인해 주세요.',
    },
  },
};
