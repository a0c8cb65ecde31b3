import type { NewSurvey, Survey, SurveyPatch, SurveyQuery, SurveyResponse } from '@sro/domain/surveys/schemas';
import { api } from './api';
import { pagedList, type Cursor, type Page } from './pagedList';

type Filters = Pick<SurveyQuery, 'open'>;

// A survey carries its responses' count or the outlet's own, and is seen through a link.
const providesTags = ['survey', 'surveyResponse', 'link'] as const;

export const surveysApi = api.injectEndpoints({
  endpoints: (build) => ({
    surveys: build.infiniteQuery<Page<Survey>, Filters, Cursor>({ ...pagedList<Filters>('/surveys'), providesTags }),
    survey: build.query<Survey, string>({ query: (id) => `/surveys/${encodeURIComponent(id)}`, providesTags }),
    surveyResponses: build.infiniteQuery<Page<SurveyResponse>, { surveyId: string }, Cursor>({
      ...pagedList<{ surveyId: string }>('/survey-responses'),
      providesTags: ['surveyResponse'],
    }),
    createSurvey: build.mutation<Survey, NewSurvey>({
      query: (data) => ({ url: '/surveys', method: 'POST', data }),
      invalidatesTags: ['survey'],
    }),
    updateSurvey: build.mutation<Survey, SurveyPatch & Pick<Survey, 'id' | 'version'>>({
      query: ({ id, version, ...data }) => ({ url: `/surveys/${id}`, method: 'PATCH', data, ifMatch: version }),
      invalidatesTags: ['survey'],
    }),
  }),
});

export const {
  useCreateSurveyMutation,
  useSurveyQuery,
  useSurveyResponsesInfiniteQuery,
  useSurveysInfiniteQuery,
  useUpdateSurveyMutation,
} = surveysApi;
