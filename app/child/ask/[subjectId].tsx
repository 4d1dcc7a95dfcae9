export { NewQuestionScreen as default } from '@/modules/tutor/ui/question/NewQuestionScreen';
