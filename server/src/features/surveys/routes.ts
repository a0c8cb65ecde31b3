import { IdParams, pageOf } from '@sro/domain/fields';
import {
  NewSurvey,
  NewSurveyResponse,
  Survey,
  SurveyPatch,
  SurveyQuery,
  SurveyResponse,
  SurveyResponseQuery,
} from '@sro/domain/surveys/schemas';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { surveys } from '../../schema/surveys';
import { listSurveys, readSurvey } from './readSurveys';
import { listResponses, readResponse, respond } from './responses';
import { createSurvey, updateSurvey } from './writeSurveys';

const reader = member({ area: 'surveys' });
const supplier = member({ area: 'surveys', side: 'supplier' });

export const surveyRoutes: Route[] = [
  creationRoute({
    url: '/surveys',
    summary: 'Create a survey, as a draft or published at once',
    access: supplier,
    body: NewSurvey,
    response: Survey,
    handle: (ctx, { body }) => createSurvey(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/surveys',
    summary: "List your own or your suppliers' surveys, newest first",
    access: reader,
    query: SurveyQuery,
    response: pageOf(Survey),
    handle: (ctx, { query }) => listSurveys(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/surveys/:id',
    summary: 'Get a survey',
    access: reader,
    params: IdParams,
    response: Survey,
    handle: (ctx, { params }) => readSurvey(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/surveys/:id',
    summary: 'Change, publish or close a survey. Its questions are fixed once published',
    access: supplier,
    params: IdParams,
    body: SurveyPatch,
    response: Survey,
    versioned: surveys,
    errors: ['survey-published', 'survey-closed'],
    handle: (ctx, { params, body }) => updateSurvey(ctx, params.id, body),
  }),
  creationRoute({
    url: '/survey-responses',
    summary: 'Answer a survey, once for your outlet',
    access: member({ side: 'outlet' }),
    body: NewSurveyResponse,
    response: SurveyResponse,
    errors: ['not-found', 'survey-closed', 'link-inactive'],
    conflicts: { survey_responses_once: 'already-answered' },
    handle: (ctx, { body }) => respond(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/survey-responses',
    summary: 'List the responses to your surveys, newest first. An outlet gets only its own',
    access: reader,
    query: SurveyResponseQuery,
    response: pageOf(SurveyResponse),
    handle: (ctx, { query }) => listResponses(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/survey-responses/:id',
    summary: 'Get a response to a survey',
    access: reader,
    params: IdParams,
    response: SurveyResponse,
    handle: (ctx, { params }) => readResponse(ctx, params.id),
  }),
];
