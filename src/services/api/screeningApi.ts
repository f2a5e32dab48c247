import { ANALYSIS_TIMEOUT_MS } from '../../domain/screening/positionCheck';
import type { UploadPart } from '../device/camera';
import { baseApi } from './baseApi';
import type { Schemas, VisionTest } from './types';

export type FrameAnalysis = Schemas['FrameAnalysis'];
export type StartTestRequest = Schemas['StartTestRequest'];
export type Symptom = VisionTest['symptoms'][number];
export type TrialInput = Schemas['RecordTrialsRequest']['trials'][number];

/** The options of a mutation whose result no component reads from the store. */
export const UNTRACKED = { track: false };

type TestScoped<Request> = Request & { testId: string };

function buildUpload(
  url: string,
  fields: Record<string, UploadPart | string | number | undefined>,
) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      data.append(name, typeof value === 'number' ? String(value) : value);
    }
  }
  const headers = { 'Content-Type': 'multipart/form-data' };
  return { method: 'POST', url, data, headers };
}

export const screeningApi = baseApi.injectEndpoints({
  endpoints: build => ({
    startTest: build.mutation<VisionTest, StartTestRequest>({
      query: data => ({ method: 'POST', url: '/tests', data }),
    }),
    analyzeTestFrame: build.mutation<
      FrameAnalysis,
      TestScoped<Schemas['AnalyzeFrameRequest']>
    >({
      query: ({ testId, ...fields }) => ({
        ...buildUpload(`/tests/${testId}/analyze`, fields),
        timeout: ANALYSIS_TIMEOUT_MS,
      }),
    }),
    analyzeCalibrationFrame: build.mutation<
      FrameAnalysis,
      Schemas['AnalyzeFrameRequest'] & { childId: string }
    >({
      query: ({ childId, ...fields }) => ({
        ...buildUpload(`/children/${childId}/analyze`, fields),
        timeout: ANALYSIS_TIMEOUT_MS,
      }),
    }),
    storeFrame: build.mutation<
      Schemas['EyeCheckFrame'],
      TestScoped<Schemas['StoreFrameRequest']>
    >({
      query: ({ testId, ...fields }) =>
        buildUpload(`/tests/${testId}/frames`, fields),
    }),
    recordTrials: build.mutation<
      void,
      TestScoped<Schemas['RecordTrialsRequest']>
    >({
      query: ({ testId, ...data }) => ({
        method: 'POST',
        url: `/tests/${testId}/trials`,
        data,
      }),
    }),
    completeTest: build.mutation<VisionTest, string>({
      query: testId => ({ method: 'POST', url: `/tests/${testId}/complete` }),
      invalidatesTags: ['Child', 'VisionTest', 'Reminder'],
    }),
    abandonTest: build.mutation<VisionTest, string>({
      query: testId => ({ method: 'POST', url: `/tests/${testId}/abandon` }),
    }),
  }),
});

export const {
  useStartTestMutation,
  useAnalyzeCalibrationFrameMutation,
  useAbandonTestMutation,
} = screeningApi;
