import type { history as english } from '../en/history';
import type { Translation } from '../translation';

export const history: Translation<typeof english> = {
  title: '검사 기록 · {{name}}',
  untitled: '검사 기록',
  withGlasses: '안경 착용',
  withoutGlasses: '맨눈',
  testCount_one: '검사 {{count}}회',
  testCount_other: '검사 {{count}}회',
  acuities: '오른쪽\u00A0{{right}} · 왼쪽\u00A0{{left}}',
  rowWarning: { drop: '시력 저하', gap: '두 눈 차이', symptoms: '증상 있음' },
  chart: {
    referralRange: '나이 기준 미달',
    monthFormat: 'YY년 M월',
    singleTestHint: '다음 검사부터 변화를 선으로 보여 드려요.',
    description_one: '{{lastDate}} 검사 1회의 그래프예요.',
    description_other:
      '{{firstDate}}부터 {{lastDate}}까지 검사 {{count}}회의 그래프예요.',
    eyeDescription_one: '{{eye}}: {{last}}.',
    eyeDescription_other: '{{eye}}: 처음 {{first}}, 최근 {{last}}.',
    rangeDescription: '{{threshold}} 이하는 나이 기준보다 낮아요.',
  },
  empty: {
    title: '아직 검사 기록이 없어요',
    message: '첫 검사를 마치면 두 눈의 시력 변화를 보여 드려요.',
    withGlasses: '안경을 쓰고 한 검사가 없어요',
    withoutGlasses: '맨눈으로 한 검사가 없어요',
    otherTab: '맨눈 검사와 안경 검사는 서로 비교할 수 없어 따로 보여 드려요.',
  },
  childDeleted: {
    title: '삭제된 아이 정보예요',
    message: '아이 정보와 검사 기록이 계정에 남아 있지 않아요.',
  },
};
