export { SurveyEditorScreen as default } from '@/components/surveys/SurveyEditorScreen';
