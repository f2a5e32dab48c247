import type { reminders as english } from '../en/reminders';
import type { Translation } from '../translation';

export const reminders: Translation<typeof english> = {
  due7d: {
    title: '{{name}} 시력 검사가 일주일 남았어요',
    body: '집의 밝은 방에서 몇 분이면 끝나요.',
  },
  due0d: {
    title: '오늘은 {{name}} 시력 검사 날이에요',
    body: '초롱에서 두 눈을 확인해 보세요.',
  },
  appt24h: {
    title: '내일 {{name}} 안과 예약이 있어요',
    body: '초롱에서 시간과 병원을 확인하세요.',
  },
  prompt: {
    title: '다음 검사를 놓치지 마세요',
    message: '검사 일주일 전과 당일에 알려 드릴게요.',
    confirm: '알림 받기',
  },
};
