export { CorrectionScreen as default } from '../../../../features/review/event-form/correction-screen';
