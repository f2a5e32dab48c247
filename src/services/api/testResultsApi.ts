import { baseApi } from './baseApi';
import type { CompletedTest } from './completedTest';
import { shareDownload } from './shareDownload';
import type { Page, Schemas, VisionTest } from './types';

interface ReportRequest {
  testId: string;
  language: Schemas['Language'];
  fileName: string;
}

export const testResultsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Every page of a child's completed tests, newest first. */
    listChildTests: build.query<CompletedTest[], string>({
      async queryFn(childId, _api, _extraOptions, sendRequest) {
        const tests: CompletedTest[] = [];
        let url: string | null = `/children/${childId}/tests`;
        while (url !== null) {
          const { data, error } = await sendRequest({ url });
          if (error) {
            return { error };
          }
          const page = data as Page<CompletedTest>;
          tests.push(...page.results);
          url = page.next;
        }
        return { data: tests };
      },
    }),
    getTestResult: build.query<VisionTest, string>({
      query: testId => ({ url: `/tests/${testId}` }),
      providesTags: ['VisionTest'],
    }),
    shareReport: build.mutation<null, ReportRequest>({
      queryFn: ({ testId, language, fileName }, api) =>
        shareDownload(
          { url: `/tests/${testId}/report`, params: { language } },
          { fileName, mimeType: 'application/pdf' },
          api,
        ),
    }),
  }),
});

export const {
  useListChildTestsQuery,
  useGetTestResultQuery,
  useShareReportMutation,
} = testResultsApi;
