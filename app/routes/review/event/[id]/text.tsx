export { TextEditorScreen as default } from '../../../../features/review/forms/text-editor-screen';
