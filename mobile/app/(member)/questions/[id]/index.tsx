export { QuestionPage as default } from '@/screens/questions/QuestionPage';
