export { default } from '@/screens/ShotEditor/ShotEditorScreen';
