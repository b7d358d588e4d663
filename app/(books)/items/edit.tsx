export { ItemEditorScreen as default } from '../../../src/features/items/screens/ItemEditorScreen';
