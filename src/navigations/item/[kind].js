export { default } from '../../screens/ItemEditor/ItemEditorScreen';
