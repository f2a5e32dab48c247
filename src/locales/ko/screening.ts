import type { screening as english } from '../en/screening';
import type { Translation } from '../translation';

export const screening: Translation<typeof english> = {
  title: '시력 검사 · {{name}}',
  steps: { prepare: '준비', position: '위치', test: '검사' },
  mute: '음성 안내 끄기',
  unmute: '음성 안내 켜기',
  backToHome: '홈으로',
  findClinic: '안과 찾기',
  distance: '{{distance}} m',
  guide: {
    showStep: '{{step}}단계: {{title}}',
    phone: {
      title: '휴대폰을 똑바로 세워요',
      message: '화면이 아이를 향하도록 아이 눈높이에 놓아 주세요.',
    },
    child: {
      title: '아이는 3미터 떨어져 서요',
      message: '어른 큰 걸음으로 네 걸음쯤이에요. 거리는 카메라가 확인해요.',
    },
    guardian: {
      title: '보호자는 휴대폰 옆에 서요',
      message:
        '아이의 답을 대신 눌러 주세요. 카메라에는 나오지 않게 서 주세요.',
    },
  },
  checklist: {
    light: '방이 밝아요',
    withGlasses: '안경 쓰고 검사해요',
    withoutGlasses: '안경 없이 검사해요',
    glassesAdvice: '안경이 있는 아이는 쓰고 검사하는 게 좋아요.',
    option: { withGlasses: '안경 착용', withoutGlasses: '안경 없이' },
    cover: '눈가리개를 준비했어요',
    coverAdvice: '안대, 큰 숟가락, 손바닥 모두 좋아요',
    incomplete: '조명, 눈가리개, 안경을 먼저 확인해 주세요',
  },
  symptoms: {
    title: '이런 모습을 본 적이 있나요?',
    message: '선택 사항이에요. 점수에는 영향을 주지 않아요.',
    eyeTurn: '한쪽 눈이 안이나 밖으로 돌아가요',
    whitePupil: '눈동자가 하얗게 보여요',
    squinting: '눈을 찡그리고 봐요',
    headTilt: '고개를 기울이고 봐요',
    advice: '오늘 결과와 상관없이 안과 진료를 받아 보세요.',
    urgentAdvice:
      '눈동자가 하얗게 보이면 오늘 결과와 상관없이 바로 안과에 가야 해요.',
  },
  preparation: {
    practice: '가리키기 연습',
    practiceFirst: '먼저 가리키기 연습하기',
    practiceDescription: '점수가 없는 1분 놀이예요',
    distance: '줄자로 3 m 맞추기',
    distanceDescription: '거리를 더 정확하게 확인해요',
    screen: '화면 크기 맞추기',
    screenDescription: '시표를 정확한 크기로 보여 줘요',
    measured: '완료',
    screenRequired: '먼저 화면 크기 맞추기',
    screenRequiredMessage:
      '이 휴대폰은 화면 크기를 알려 주지 않아요. 카드나 자로 1분이면 맞출 수 있어요.',
    distanceRequired: '먼저 3 m 재기',
    distanceRequiredMessage:
      '이 카메라는 스스로 거리를 알 수 없어요. 줄자로 3 m를 한 번 재면 1년 동안 기억할게요.',
  },
  blocked: {
    offline: {
      title: '오프라인 상태예요',
      message:
        '거리와 가린 눈을 확인하려면 인터넷이 필요해요. 연결되면 이 화면에서 바로 이어져요.',
    },
    tooYoung: {
      title: '만 3세부터 검사할 수 있어요',
      message:
        '만 3세부터 12세까지를 위한 검사예요. 더 어린 아이는 안과에서 다른 방법으로 검사할 수 있어요.',
    },
    tooOld: {
      title: '만 3~12세를 위한 검사예요',
      message: '만 13세부터는 안과나 안경원에서 시력을 확인해 주세요.',
    },
    smallScreen: {
      title: '화면이 너무 작아요',
      message:
        '가장 큰 시표는 너비가 44 mm여야 하고, 줄이면 결과가 틀려져요. 더 큰 휴대폰이나 태블릿을 세로 전체 화면으로 사용해 주세요.',
    },
    displayError: {
      title: '화면 크기를 읽지 못했어요',
      message: '초롱을 닫았다가 다시 열어 주세요.',
    },
    missingChild: {
      title: '아이 정보를 찾을 수 없어요',
      message: '다른 휴대폰에서 삭제했을 수 있어요.',
    },
    permission: {
      title: '검사에 카메라가 필요해요',
      message:
        '아이가 3 m 거리에서 눈을 바르게 가렸는지 카메라로 확인해요. 영상은 녹화하지 않아요. 설정에서 카메라를 허용해 주세요.',
    },
  },
  practice: {
    title: '연습',
    question: '다리가 어느 쪽을 가리키나요?',
    instruction:
      '팔 길이만큼 떨어져서 보여 주고, 아이가 가리키는 쪽 화살표를 눌러 주세요.',
    correct: '맞았어요! 이번에는요?',
    retry: '이렇게 같이 가리켜 봐요',
    doneTitle: '정말 잘 가리켰어요!',
    doneMessage:
      '검사도 똑같아요. 3 m 거리에서 시표가 점점 작아져요. 짐작해서 답해도 괜찮아요. 맞았는지는 알려 주지 마세요.',
    finish: '검사 준비하기',
    progress: '시표 {{total}}개 중 {{number}}번째',
  },
  position: {
    title: { R: '오른쪽 눈 검사', L: '왼쪽 눈 검사' },
    paused: '잠시 멈춤',
    pauseNote: '2분 안에 이어서 해 주세요. 마지막 문제는 다시 나올 수 있어요.',
    pauseCause: {
      distance: '거리가 달라져서 멈췄어요',
      cover: '눈가리개가 움직여서 멈췄어요',
      face: '아이가 잘 보이지 않아서 멈췄어요',
      connection: '연결 문제로 멈췄어요',
      device: '전화나 다른 앱 때문에 멈췄어요',
    },
    gauge: '거리 {{distance}}미터. 2.8에서 3.2미터 사이여야 해요.',
    gaugeEmpty: '아직 거리를 재지 못했어요. 2.8에서 3.2미터 사이여야 해요.',
    countdown: '{{seconds}}초 뒤에 시작해요',
    cover: { R: '오른쪽 눈을 가려 주세요', L: '왼쪽 눈을 가려 주세요' },
    covered: { R: '오른쪽 눈을 가렸어요', L: '왼쪽 눈을 가렸어요' },
    underexposedNote: '조금 어두워요. 불을 더 켜면 카메라가 잘 볼 수 있어요.',
  },
  prompt: {
    waiting: { title: '휴대폰을 봐요', hint: '거리를 확인하고 있어요' },
    green: { title: '그대로 있어요', hint: '곧 시작해요' },
    tooClose: { title: '뒤로 가요', hint: '한 걸음씩 천천히요' },
    tooFar: { title: '앞으로 와요', hint: '한 걸음씩 천천히요' },
    noFace: { title: '어디 있나요?', hint: '카메라에 보이는 곳에 서요' },
    multipleFaces: { title: '한 사람만 서요', hint: '아이만 보여야 해요' },
    wrongEye: {
      title: '반대쪽 눈을 가려요',
      hint: '거울처럼 부엉이를 따라 해요',
    },
    noCover: { title: '한쪽 눈을 가려요', hint: '거울처럼 부엉이를 따라 해요' },
    unclear: {
      title: '앞을 똑바로 봐요',
      hint: '한 눈은 뜨고, 한 눈은 꼭 가려요',
    },
    stale: { title: '잠깐만요', hint: '연결이 느려요' },
    underexposed: { title: '불을 더 켜 주세요', hint: '어두워서 잘 안 보여요' },
  },
  interruption: {
    background: {
      title: '검사를 잠시 멈췄어요',
      message: '초롱으로 돌아오면 이어서 해요.',
    },
    offline: {
      title: '오프라인 상태예요',
      message: '인터넷이 다시 연결되면 이어서 해요.',
    },
    cameraError: {
      title: '카메라가 멈췄어요',
      message: '카메라를 쓰는 다른 앱이나 통화를 끝내 주세요.',
    },
    analyzerFailure: {
      title: '거리를 확인할 수 없어요',
      message: '서버가 응답하지 않아요. 진행한 내용은 그대로 있어요.',
    },
  },
  run: {
    symbol: '검사 시표',
    progress:
      '{{levelCount}}단계 중 {{level}}단계, 시표 {{total}}개 중 {{number}}번째',
    question: '다리가 어느 쪽을 가리키나요? 손으로 알려 주세요.',
    answer: {
      up: '위',
      down: '아래',
      left: '아이의 왼쪽',
      right: '아이의 오른쪽',
      unsure: '모르겠어요',
    },
    undo: '되돌리기',
    rejected: '방금 답은 빼고 다시 해요.',
    confirming: '눈을 계속 가리고 있어요',
  },
  rest: {
    header: '잠깐 쉬어요',
    title: '한쪽 눈 끝!',
    message:
      '눈을 깜빡이고 몸도 흔들어 봐요. 그다음 거울처럼 부엉이를 따라 오른쪽 눈을 가려요.',
    speech: '잘했어요! 잠깐 쉬어요. 그다음 나처럼 반대쪽 눈을 가려요.',
    next: '왼쪽 눈 검사하기',
  },
  finish: {
    header: '검사 완료',
    title: '다 끝났어요. 참 잘했어요!',
    message: '이제 눈가리개를 떼도 돼요.',
    saving: '결과를 가져오고 있어요',
  },
  unsent: {
    waiting: {
      title: '아직 답을 보내지 못했어요',
      message:
        '답은 이 휴대폰에 저장해 뒀어요. 연결되는 대로 자동으로 보낼게요.',
    },
    refused: {
      title: '이번 검사는 채점하지 못했어요',
      message: '답을 저장할 수 없었어요. 검사를 다시 해 주세요.',
    },
    send: '지금 보내기',
    dismiss: '알겠어요',
    signOutWarning:
      '아직 보내지 못한 검사가 있어요. 지금 로그아웃하면 그 결과는 사라져요.',
  },
  exit: {
    title: '검사를 그만할까요?',
    message:
      '끝내지 않은 검사는 결과가 나오지 않아요. 언제든 다시 할 수 있어요.',
    confirm: '그만하기',
    dismiss: '계속하기',
  },
  abandoned: {
    header: '검사 중단',
    title: '괜찮아요',
    exit: '이번 검사는 채점하지 않았어요. 아이가 준비되면 다시 해 봐요.',
    pauseTimeout: '2분 넘게 멈춰 있어서 이번 검사는 채점하지 않았어요.',
    closedByServer:
      '너무 오래 지났거나 다른 곳에서 새로 시작해서 이번 검사는 채점하지 않았어요.',
    restart: '다시 시작하기',
  },
  cannotFinish: {
    title: '끝까지 못 하는 아이도 많아요',
    message:
      '특히 만 5세 전에는 흔한 일이에요. 안과에서는 대답하지 않아도 되는 방법으로 검사할 수 있어요. 유독 한쪽 눈을 가릴 때만 싫어한다면 꼭 가 보세요.',
  },
};
