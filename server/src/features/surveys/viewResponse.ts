import type { SurveyResponse } from '@sro/domain/surveys/schemas';
import type { surveyResponses } from '../../schema/surveys';

export function viewResponse(row: typeof surveyResponses.$inferSelect, outletName: string): SurveyResponse {
  const { photoUrls: _photoUrls, ...response } = row;
  return { ...response, outletName };
}
